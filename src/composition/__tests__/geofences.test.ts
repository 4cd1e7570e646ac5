import { FakeServer } from "@/__tests__/support/fake-server";
import { createHeater, USER } from "@/__tests__/support/fixtures";
import { createGeoSetting } from "@/__tests__/support/push-fixtures";
import { createTestGeofencing, createTestServices } from "@/__tests__/support/test-services";
import { createContainer } from "@/composition/container";
import { handleGeofenceEvent, refreshGeofences } from "@/composition/geofences";
import { HEATER_LIST_KEY } from "@/composition/query-client";
import { ApiError } from "@/domain/api-error";

const ENTRY = "POST /heaters/heater-1/geofence-entries";

async function setUpPhone(entryReply = { isTriggered: true }) {
  const geofencing = createTestGeofencing("always");
  const services = createTestServices({ geofencing });
  const server = new FakeServer({
    "GET /heaters/heater-1/geo-setting": createGeoSetting(),
    [ENTRY]: entryReply,
  });
  const container = createContainer(services, server);
  await container.session.start({ token: "token-1", user: USER });

  const listGeofences = () => geofencing.replaceGeofences.mock.lastCall[0];
  async function setHeaters(heaters) {
    container.queryClient.setQueryData(HEATER_LIST_KEY, heaters);
    await refreshGeofences(container);
  }
  // Each event gets a new container, as it does when the system launches the app for it.
  const reportSide = (side, geofenceId = listGeofences()[0].id) =>
    handleGeofenceEvent(createContainer(services, server), { geofenceId, side });
  async function reportSides(...sides) {
    for (const side of sides) await reportSide(side);
  }
  await setHeaters([createHeater()]);
  const countEntries = () => server.listBodies(ENTRY).length;
  return { container, server, listGeofences, setHeaters, reportSide, reportSides, countEntries };
}

test("an arrival is reported on a background launch, without a position", async () => {
  const phone = await setUpPhone();
  await phone.reportSides("outside", "inside");
  expect(phone.server.listBodies(ENTRY)).toStrictEqual([undefined]);
});

test("an entry that the system reports at registration is not an arrival", async () => {
  const phone = await setUpPhone();
  await phone.reportSides("inside", "inside");
  expect(phone.countEntries()).toBe(0);
});

test("concurrent entries are one arrival", async () => {
  const phone = await setUpPhone();
  await phone.reportSide("outside");
  await Promise.all(Array.from({ length: 5 }, () => phone.reportSide("inside")));
  expect(phone.countEntries()).toBe(1);
});

test("registering the same geofence again keeps its side", async () => {
  const phone = await setUpPhone();
  await phone.reportSide("outside");
  await phone.setHeaters([createHeater({ name: "Renamed" })]);
  await phone.reportSide("inside");
  expect(phone.countEntries()).toBe(1);
});

test("a moved home forgets the side and ignores late events of the old geofence", async () => {
  const phone = await setUpPhone();
  const [{ id: oldId }] = phone.listGeofences();
  await phone.reportSide("outside");
  await phone.setHeaters([createHeater({ homeLat: 36 })]);
  await phone.reportSide("outside", oldId);
  await phone.reportSide("inside");
  expect(phone.countEntries()).toBe(0);
});

test("an arrival is sent again after a lost request", async () => {
  const replies = [new ApiError("unreachable", "No answer"), { isTriggered: true }];
  const phone = await setUpPhone(() => replies.shift());
  await phone.reportSides("outside", "inside");
  expect(phone.countEntries()).toBe(2);
});

test.each(["notFound", "forbidden", "unauthorized"])(
  "a %s reply removes the geofence",
  async (code) => {
    const phone = await setUpPhone(new ApiError(code, "Refused"));
    await phone.reportSides("outside", "inside");
    expect(phone.listGeofences()).toEqual([]);
  },
);

test("an arrival after sign-out sends nothing and removes the geofence", async () => {
  const phone = await setUpPhone();
  await phone.container.session.clear();
  await phone.reportSides("outside", "inside");
  expect([phone.countEntries(), phone.listGeofences()]).toEqual([0, []]);
});

test.each([
  ["membership", []],
  ["right to operate", [createHeater({ canOperate: false })]],
])("a background refresh removes the geofence of a lost %s", async (_name, heaters) => {
  const phone = await setUpPhone();
  await phone.setHeaters(heaters);
  expect(phone.listGeofences()).toEqual([]);
});
