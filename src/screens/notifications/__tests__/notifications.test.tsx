import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createCommand, createHeater, USER } from "@/__tests__/support/fixtures";
import { PREFERENCES } from "@/__tests__/support/push-fixtures";
import { pressButton, renderApp } from "@/__tests__/support/render-app";
import { createTestNotifications } from "@/__tests__/support/test-services";
import { ApiError } from "@/domain/api-error";

const REGISTER = "POST /me/push-tokens";
const SAVE = "PUT /me/notification-preferences";

async function renderWithPush(permission, { replies = {}, ...options } = {}) {
  const notifications = createTestNotifications(permission);
  const app = await renderApp({
    ...options,
    services: { notifications },
    replies: {
      [REGISTER]: "",
      "DELETE /me/push-tokens": "",
      "GET /me/notification-preferences": PREFERENCES,
      [SAVE]: ({ body }) => body,
      ...replies,
    },
  });
  return { ...app, notifications };
}

async function openScreen(permission, options) {
  const app = await renderWithPush(permission, options);
  await act(async () => app.notifications.subscribeToTaps.mock.lastCall[0]("Notifications"));
  await screen.findByRole("switch", { name: "Bath ready" });
  return app;
}

const pressSwitch = (name) =>
  act(async () => fireEvent.press(screen.getByRole("switch", { name })));

describe("registration", () => {
  test("permission is first requested when the user's bath starts", async () => {
    const { notifications, server, emitCommand } = await renderWithPush("askable");
    await screen.findByText("Updated just now");
    expect(notifications.requestPermission).not.toHaveBeenCalled();
    await emitCommand(createCommand({ state: "done" }));
    await waitFor(() =>
      expect(server.listBodies(REGISTER)).toContainEqual({
        token: "push-token-1",
        platform: "ios",
      }),
    );
  });

  test("a watcher is asked on joining", async () => {
    const { notifications } = await renderWithPush("askable", {
      heater: createHeater({ role: "watcher" }),
    });
    await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
  });

  test("a rotated token is registered", async () => {
    const { notifications, server } = await renderWithPush("granted");
    await waitFor(() => expect(notifications.subscribeToToken).toHaveBeenCalled());
    const token = { token: "push-token-2", platform: "ios" };
    await act(async () => notifications.subscribeToToken.mock.lastCall[0](token));
    expect(server.listBodies(REGISTER)).toContainEqual(token);
  });

  test("withdrawn permission deletes the token on the server", async () => {
    const { server } = await renderWithPush("blocked");
    await waitFor(() => expect(server.listBodies("DELETE /me/push-tokens")).not.toHaveLength(0));
  });

  test("signing out while offline invalidates the token on the phone", async () => {
    const { notifications, container } = await renderWithPush("granted");
    await act(() => container.session.signOut());
    expect(notifications.deleteToken).toHaveBeenCalledTimes(1);
  });

  test("the server learns the app's language", async () => {
    const { container, server } = await renderWithPush("granted", {
      replies: { "PATCH /me": USER },
    });
    await screen.findByText("Updated just now");
    await act(async () => container.preferencesStore.setState({ language: "ja" }));
    expect(server.listBodies("PATCH /me")).toEqual([{ language: "ja" }]);
  });
});

describe("screen", () => {
  test("each change is saved on top of the one before, also without a heater", async () => {
    const { server } = await openScreen("granted", { heater: null });
    await pressSwitch("Bath ready");
    await pressSwitch("Heater offline");
    await screen.findByRole("switch", { name: "Heater offline", checked: false });
    expect(server.listBodies(SAVE).at(-1)).toEqual({
      ...PREFERENCES,
      bathReady: false,
      heaterOffline: false,
    });
  });

  test("a failed save is shown and leaves the switch on", async () => {
    await openScreen("granted", { replies: { [SAVE]: new ApiError("serverError", "Failed") } });
    await pressSwitch("Bath ready");
    await screen.findByText(/Something went wrong/);
    expect(screen.getByRole("switch", { name: "Bath ready" })).toBeChecked();
  });

  test("the test notification goes to the user's own ID", async () => {
    const { server } = await openScreen("granted", { replies: { "POST /me/notifications": "" } });
    await pressButton("Send a test notification");
    await screen.findByText(/should arrive/);
    expect(server.listBodies("POST /me/notifications")).toMatchObject([{ userId: USER.id }]);
  });

  test("the test notification is disabled while the phone is offline", async () => {
    const { container } = await openScreen("granted");
    await screen.findByRole("button", { name: "Send a test notification", disabled: false });
    await act(async () => container.liveStore.setState({ isPhoneOnline: false }));
    expect(screen.getByRole("button", { name: "Send a test notification" })).toBeDisabled();
  });

  test("blocked permission leads to the phone's settings", async () => {
    const { container } = await openScreen("blocked");
    await pressButton("Open the phone's settings");
    expect(container.services.device.openSettings).toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "Send a test notification" })).toBeDisabled();
  });

  test("a refused registration is shown", async () => {
    await openScreen("granted", {
      replies: { [REGISTER]: new ApiError("invalidInput", "Refused") },
    });
    expect(await screen.findByText(/couldn't be set up/)).toBeOnTheScreen();
  });
});
