import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "@/__tests__/support/render-app";
import { createTestGeofencing } from "@/__tests__/support/test-services";

async function pressLocationRow(access) {
  const app = await renderApp({ services: { geofencing: createTestGeofencing(access) } });
  await screen.findByText("Updated just now");
  await pressButton("Settings");
  await pressButton(/Not allowed/);
  return app;
}

test("a permission that was never requested opens the explanation", async () => {
  await pressLocationRow("notAsked");
  expect(await screen.findByRole("heading", { name: "Allow location" })).toBeOnTheScreen();
});

test("a denied permission opens the phone's settings", async () => {
  const { container } = await pressLocationRow("denied");
  expect(container.services.device.openSettings).toHaveBeenCalled();
});
