import { FlashList } from "@shopify/flash-list";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createCommand } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";

async function openActivity(commands) {
  const listPage = ({ query }) => ({
    items: commands
      .filter(({ sequence }) => sequence < (query.before ?? Number.POSITIVE_INFINITY))
      .slice(0, query.limit),
  });
  const app = await renderApp({ replies: { [`GET ${HEATER_PATH}/commands`]: listPage } });
  await pressButton("Activity");
  return app;
}

test("without commands it says what will appear", async () => {
  await openActivity([]);
  expect(await screen.findByText("Nothing yet")).toBeOnTheScreen();
});

test.each([
  [{}, "12:00 · Aiko"],
  [{ origin: "reservation", userDisplayName: null }, "12:00 · Reservation"],
  [{ userDisplayName: null }, "12:00 · A former member"],
  [{ state: "expired" }, "Not confirmed"],
  [{ state: "failed", failReason: "tankFull" }, /because the tank is full/],
  [{ type: "setSchedule", params: { heatingMode: "high", solarShift: null } }, "High"],
])("a command with %j shows %s", async (overrides, expectedText) => {
  await openActivity([createCommand({ state: "done", ...overrides })]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a row follows its command to the end", async () => {
  const { emitCommand } = await openActivity([createCommand()]);
  await screen.findByText("In progress");
  await emitCommand(createCommand({ state: "done" }));
  expect(await screen.findByText("Done")).toBeOnTheScreen();
});

test("the end of the list loads pages until the oldest command", async () => {
  const { server } = await openActivity(
    Array.from({ length: 40 }, (_, index) =>
      createCommand({ id: `command-${index}`, sequence: 40 - index, state: "done" }),
    ),
  );
  await screen.findAllByText("Done");
  await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(40));
  expect(server.requests.flatMap(({ query }) => query?.before ?? [])).toEqual([11]);
});
