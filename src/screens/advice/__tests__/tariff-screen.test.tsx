import { screen } from "@testing-library/react-native";
import { HEATER_PATH, pressButton, typeText } from "@/__tests__/support/render-app";
import { createAdvice, openAdvice } from "@/screens/advice/__tests__/advice-fixtures";

const SAVE_ROUTE = `PUT ${HEATER_PATH}/tariff`;
const FIELD = "Price per kWh (EUR)";
const RESPONSE = {
  tariff: null,
  suggestedCurrency: "EUR",
  limits: [{ currency: "EUR", minPricePerKwh: 0.001, maxPricePerKwh: 3 }],
};

async function savePrice(text, saveReplies = { [SAVE_ROUTE]: RESPONSE }) {
  const replies = { [`GET ${HEATER_PATH}/tariff`]: RESPONSE, ...saveReplies };
  const { server } = await openAdvice(createAdvice(), { replies });
  await pressButton(/Electricity price/);
  await typeText(FIELD, text);
  await pressButton("Save");
  return server.listBodies(SAVE_ROUTE);
}

test.each(["0.28", "0,28", " ０．２８ "])("the price %s is saved as a number", async (text) => {
  expect(await savePrice(text)).toEqual([{ pricePerKwh: 0.28, currency: "EUR" }]);
});

test.each([
  ["-1", "Enter a price above zero."],
  ["28", "That is too high for one kWh. Enter €3.00 or less."],
  ["cheap", "Enter a number, like 4.2."],
])("the price %s is refused beside the field", async (text, expectedMessage) => {
  expect(await savePrice(text)).toEqual([]);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a failed save keeps the typed price", async () => {
  await savePrice("0.28", {});
  expect(await screen.findByText(/Couldn't reach Hotwell/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("0.28");
});
