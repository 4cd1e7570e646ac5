import { screen } from "@testing-library/react-native";
import { HEATER_PATH, renderApp } from "@/__tests__/support/render-app";
import * as actionTile from "@/components/home/action-tile";
import * as gaugeCard from "@/components/home/gauge-card";
import * as infoTile from "@/components/home/info-tile";

// The tiles that show a time also render on a timer.
jest.mock("@/composition/use-now", () => ({ useNow: () => new Date("2027-01-11T03:00:00Z") }));

const renderSpies = [
  jest.spyOn(gaugeCard, "GaugeCard"),
  jest.spyOn(infoTile, "InfoTile"),
  jest.spyOn(actionTile, "ActionTile"),
];

test.each([
  [{}, []],
  [{ tankRemainingL: 201 }, ["Hot water"]],
  [{ bathTempC: 20 }, ["Bath"]],
  [{ heatingState: "heating" }, ["Heating"]],
])("a status event with %j renders only %j", async (changes, expectedLabels) => {
  const { emitStatus } = await renderApp({
    replies: { [`GET ${HEATER_PATH}/reservations`]: { items: [] } },
  });
  await screen.findByText("Updated just now");
  await screen.findByText("None set");
  for (const spy of renderSpies) spy.mockClear();
  await emitStatus(changes);
  const renderedProps = renderSpies.flatMap((spy) => spy.mock.calls.map(([props]) => props));
  expect(renderedProps.map((props) => props.label ?? props.view.label)).toEqual(expectedLabels);
});
