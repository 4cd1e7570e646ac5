import { act, fireEvent, screen } from "@testing-library/react-native";
import { createCommand, createHeater, createStatus } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton } from "@/__tests__/support/render-app";
import { ApiError } from "@/domain/api-error";
import { createAdvice, createOption, openAdvice } from "@/screens/advice/__tests__/advice-fixtures";

const COMMAND_ROUTE = `POST ${HEATER_PATH}/commands`;
const COMMAND_REPLIES = { [COMMAND_ROUTE]: ({ body }) => createCommand(body) };

test("a new household sees its progress toward 7 days", async () => {
  await openAdvice(createAdvice({ items: [], historyDayCount: 3 }));
  expect(await screen.findByRole("progressbar", { name: "3 of 7 days" })).toBeOnTheScreen();
});

test("a failed load offers a retry", async () => {
  await openAdvice(new ApiError("rateLimited", "", {}));
  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("the saving is in heating time without a tariff", async () => {
  await openAdvice();
  expect(await screen.findByText("3 h 27 min")).toBeOnTheScreen();
});

test.each([
  ["JPY", true, "¥142", "less a month, est."],
  ["EUR", false, "€142.24", "more a month, est."],
])("the effect is money in %s", async (currency, isSaving, expectedValue, expectedCaption) => {
  const recommended = createOption({ effect: { isSaving, minutes: 207, amount: 142.24 } });
  await openAdvice(createAdvice({ recommended, tariff: { pricePerKwh: 1, currency } }));
  expect(await screen.findByText(expectedValue)).toBeOnTheScreen();
  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

test("a mode is not shown as current until a status says so", async () => {
  const { server, emitCommand, emitStatus } = await openAdvice(createAdvice(), {
    replies: COMMAND_REPLIES,
  });
  await pressButton("Apply");
  await emitCommand(createCommand({ ...server.listBodies(COMMAND_ROUTE)[0], state: "accepted" }));
  expect(await screen.findByRole("button", { name: "Accepted. Confirming…" })).toBeOnTheScreen();
  expect(screen.queryByText("Current setting")).toBeNull();
  await emitStatus({ heatingMode: "low" });
  expect(screen.getByText("Current setting")).toBeOnTheScreen();
});

test("the safer option sends its own mode", async () => {
  const advice = createAdvice({ safer: createOption({ mode: "high" }) });
  const { server } = await openAdvice(advice, { replies: COMMAND_REPLIES });
  await pressButton("Use High");
  expect(server.listBodies(COMMAND_ROUTE)).toMatchObject([
    { type: "setSchedule", params: { heatingMode: "high" } },
  ]);
});

test("a refusal by the heater shows its reason", async () => {
  const { server, emitCommand } = await openAdvice(createAdvice(), { replies: COMMAND_REPLIES });
  await pressButton("Apply");
  const [request] = server.listBodies(COMMAND_ROUTE);
  await emitCommand(createCommand({ ...request, state: "failed", failReason: "valueRejected" }));
  expect(await screen.findByText(/didn't accept that setting/)).toBeOnTheScreen();
});

test("Apply is disabled while the heater is offline", async () => {
  await openAdvice(createAdvice(), { status: createStatus({ online: false }) });
  expect(await screen.findByRole("button", { name: "Apply" })).toBeDisabled();
});

test("a watcher who cannot operate gets no controls", async () => {
  const heater = createHeater({ role: "watcher", canOperate: false, permissions: ["view"] });
  await openAdvice(createAdvice(), { heater });
  await screen.findByText("Low is enough for your home");
  expect(screen.queryByRole("button", { name: /Apply|Electricity price/ })).toBeNull();
  expect(screen.queryByRole("switch")).toBeNull();
});

test("a watcher who cannot operate is led to the household", async () => {
  const heater = createHeater({ role: "watcher", canOperate: false, permissions: ["view"] });
  await openAdvice(createAdvice(), { heater });
  await pressButton("See the household");
  expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("a top-up switch that fails to save stays off and says why", async () => {
  await openAdvice();
  const toggle = await screen.findByRole("switch", { name: "Top up automatically" });
  await act(async () => fireEvent.press(toggle));
  expect(await screen.findByText(/Couldn't reach Hotwell/)).toBeOnTheScreen();
  expect(toggle).not.toBeChecked();
});

test("a heater without extra heating points to the wall panel", async () => {
  await openAdvice(createAdvice(), { heater: createHeater({ capabilities: ["fillBath"] }) });
  expect(await screen.findByText(/can't start extra heating/)).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
});
