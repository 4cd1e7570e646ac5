import { act, screen } from "@testing-library/react-native";
import { createHeater } from "@/__tests__/support/fixtures";
import { pressButton, renderApp, typeText } from "@/__tests__/support/render-app";
import { ApiError } from "@/domain/api-error";

const PAIRING_ROUTE = "GET /adapters/A4C138F02B7E/pairing";

async function openIdStep(options = {}) {
  const app = await renderApp({ heater: null, ...options });
  await pressButton("Link a heater");
  await pressButton("I've pressed it");
  await pressButton("It's connected");
  return app;
}

async function submitId(text = "a4c1-38f0-2b7e") {
  await typeText("Or type the adapter ID", text);
  await pressButton("Continue");
}

jest.useFakeTimers();

test("a malformed ID is reported beside the field", async () => {
  await openIdStep();
  await submitId("A4C1");
  expect(await screen.findByText(/The ID has 12 characters/)).toBeOnTheScreen();
});

test("the ID of a heater that the user has is answered with its name", async () => {
  await renderApp();
  await pressButton(/Maple Street/);
  await pressButton("Link another heater");
  await pressButton("I've pressed it");
  await pressButton("It's connected");
  await submitId();
  expect(await screen.findByRole("alert")).toHaveTextContent(/already have .* Maple Street/);
});

test("a denied camera offers the phone's settings", async () => {
  await openIdStep({ services: { camera: { requestPermission: async () => "blocked" } } });
  await pressButton("Scan the label");
  expect(await screen.findByText("Open the phone's settings")).toBeOnTheScreen();
});

test("the search times out after 3 minutes and can be repeated", async () => {
  await openIdStep({ replies: { [PAIRING_ROUTE]: { state: "waiting" } } });
  await submitId();
  await act(async () => jest.advanceTimersByTime(180_000));
  await pressButton("Try again");
  expect(await screen.findByText("Looking for your adapter")).toBeOnTheScreen();
});

test("skipping the location links the heater without one", async () => {
  const replies = { [PAIRING_ROUTE]: { state: "ready" }, "POST /heaters": createHeater() };
  const { server } = await openIdStep({ replies });
  await submitId();
  await typeText("Heater name", "Maple Street");
  await pressButton("Continue");
  await pressButton("Skip and finish");
  await screen.findByText("200 of 460 L");
  expect(server.listBodies("POST /heaters")).toEqual([
    { adapterId: "A4C138F02B7E", name: "Maple Street", timezone: "Asia/Tokyo" },
  ]);
});

test("linking asks for the tank size that the heater does not report", async () => {
  const heater = createHeater({ tankCapacityL: null, isCapacityReported: false });
  await openIdStep({ replies: { [PAIRING_ROUTE]: { state: "ready" }, "POST /heaters": heater } });
  await submitId();
  await typeText("Heater name", "Maple Street");
  await pressButton("Continue");
  await pressButton("Skip and finish");
  expect(await screen.findByText(/doesn't report its tank size/)).toBeOnTheScreen();
});

test.each([
  ["finishes when the adapter is already the user's", [createHeater()], "200 of 460 L"],
  ["says why when it is not", [], /isn't in pairing mode/],
])("a refused link %s", async (_name, items, expected) => {
  const refusal = new ApiError("adapterNotPairing", "adapterId is not online in pairing mode");
  const replies = { [PAIRING_ROUTE]: { state: "ready" }, "POST /heaters": refusal };
  const { server } = await openIdStep({ replies });
  await submitId();
  await typeText("Heater name", "Maple Street");
  await pressButton("Continue");
  server.replies["GET /heaters"] = { items };
  await pressButton("Skip and finish");
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
