import { act, fireEvent, screen } from "@testing-library/react-native";
import { createHeater, NOW, USER } from "@/__tests__/support/fixtures";
import { HEATER_PATH, pressButton, renderApp } from "@/__tests__/support/render-app";

export function createMember(overrides = {}) {
  return {
    userId: USER.id,
    displayName: USER.displayName,
    email: USER.email,
    role: "owner",
    canOperate: true,
    isOperationGranted: true,
    areControlsEnabled: true,
    invitedAt: NOW.toISOString(),
    ...overrides,
  };
}

export function createViewOnlyHeater(overrides = {}) {
  return createHeater({ role: "watcher", canOperate: false, permissions: ["view"], ...overrides });
}

export async function openSettings({
  members = [createMember()],
  invitations = [],
  replies = {},
  ...options
} = {}) {
  const app = await renderApp({
    ...options,
    replies: {
      [`GET ${HEATER_PATH}/members`]: { items: members },
      [`GET ${HEATER_PATH}/invitations`]: { items: invitations },
      ...replies,
    },
  });
  // The Link prompt has a Settings button too, which disappears when the heater has loaded.
  if (options.heater !== null) await screen.findByRole("tab", { name: "Home" });
  await pressButton("Settings");
  return app;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
