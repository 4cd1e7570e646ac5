import { act, screen } from "@testing-library/react-native";
import { createHeater, createStatus, USER } from "@/__tests__/support/fixtures";
import { openSettings, pressControl } from "@/__tests__/support/household";
import { HEATER_PATH, pressButton, renderApp, typeText } from "@/__tests__/support/render-app";
import { ApiError } from "@/domain/api-error";

const UPDATE_ROUTE = `PATCH ${HEATER_PATH}`;
const UPDATE_REPLIES = { [UPDATE_ROUTE]: ({ body }) => createHeater(body) };

async function submitCapacity(text) {
  const heater = createHeater({ tankCapacityL: null, isCapacityReported: false });
  const app = await renderApp({ heater, replies: UPDATE_REPLIES });
  await pressButton("Set the tank size");
  await typeText("Litres", text);
  await pressButton("Save");
  return app;
}

test("a tank size in full-width digits is saved from Home", async () => {
  await submitCapacity("３７０");
  expect(await screen.findByText("200 of 370 L")).toBeOnTheScreen();
});

test.each(["", "49", "2001", "370.5"])("a tank size of %j is refused", async (text) => {
  await submitCapacity(text);
  expect(await screen.findByText("Enter a whole number from 50 to 2000.")).toBeOnTheScreen();
});

test("a time zone is found by its city and saved", async () => {
  const items = [
    { name: "Asia/Tokyo", utcOffsetMinutes: 540 },
    { name: "America/New_York", utcOffsetMinutes: -300 },
  ];
  const { server } = await openSettings({
    replies: { ...UPDATE_REPLIES, "GET /timezones": { items } },
  });
  await pressButton(/Time zone/);
  await typeText("Search for a city", "new york");
  await pressControl("radio", /New York/);
  await screen.findByText("Saved");
  expect(server.listBodies(UPDATE_ROUTE)).toEqual([{ timezone: "America/New_York" }]);
});

test("a name that could not be saved stays in its field", async () => {
  await openSettings();
  await pressButton(/^Name/);
  await typeText("Heater name", "Cedar Lane");
  await pressButton("Save");
  await screen.findByText(/Couldn't reach Hotwell/);
  expect(screen.getByDisplayValue("Cedar Lane")).toBeOnTheScreen();
});

test("choosing 日本語 changes the app's language", async () => {
  await openSettings();
  await pressControl("radio", "日本語");
  expect(await screen.findByText("この端末")).toBeOnTheScreen();
});

test("a new display name is shown in Settings", async () => {
  await openSettings({ replies: { "PATCH /me": ({ body }) => ({ ...USER, ...body }) } });
  await pressButton(/aiko@example.com/);
  await typeText("Your name", "Aiko Sato");
  await pressButton("Save");
  expect(await screen.findByText("Aiko Sato")).toBeOnTheScreen();
});

test("the home location is removed after a confirmation", async () => {
  const { server } = await openSettings({ replies: UPDATE_REPLIES });
  await pressButton(/Home location/);
  await pressButton("Remove the location");
  await pressButton("Remove");
  await screen.findByText("Home location removed");
  expect(server.listBodies(UPDATE_ROUTE)).toEqual([{ homeLat: null, homeLon: null }]);
});

test("an incorrect current password is reported beside its field", async () => {
  const refusal = new ApiError("incorrectPassword", "", { currentPassword: "is incorrect" });
  await openSettings({ heater: null, replies: { "PUT /me/password": refusal } });
  await pressButton("Change password");
  await typeText("Current password", "incorrect");
  await typeText("New password", "a new password");
  await pressButton("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent("That isn't your current password.");
});

test.each(["Unlink heater", "Delete my data"])("%s warns of an offline heater", async (name) => {
  await openSettings({ status: createStatus({ online: false }) });
  await pressButton(name);
  expect(await screen.findByText("Maple Street is offline")).toBeOnTheScreen();
});

test("deletion tells an owner that everyone loses the heater, before anything is sent", async () => {
  const { server } = await openSettings();
  await pressButton("Delete my data");
  await screen.findByText(/Everyone loses Maple Street/);
  expect(server.listBodies("DELETE /me")).toEqual([]);
});

test("deletion leaves no token or reading on the phone", async () => {
  const { container } = await openSettings({ replies: { "DELETE /me": "" } });
  await pressButton("Delete my data");
  await pressButton("Delete for good");
  await screen.findByText("Your data has been deleted");
  expect(await container.services.tokenStore.readToken()).toBeNull();
  expect(container.liveStore.getState().statuses).toEqual({});
});

test("Settings leads back to Home when the first heater arrives while it is open", async () => {
  const { server } = await openSettings({ heater: null });
  server.replies["GET /heaters"] = { items: [createHeater()] };
  await act(async () => server.socketHandlers.onConnectionChange(true));
  await screen.findByText("Household");
  await pressButton("Back");
  expect(await screen.findByText("200 of 460 L")).toBeOnTheScreen();
});
