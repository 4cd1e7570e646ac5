import { act, screen } from "@testing-library/react-native";
import { createHeater, createStatus } from "@/__tests__/support/fixtures";
import {
  createMember,
  createViewOnlyHeater,
  openSettings,
  pressControl,
} from "@/__tests__/support/household";
import { HEATER_PATH, pressButton, renderApp, typeText } from "@/__tests__/support/render-app";
import { ApiError } from "@/domain/api-error";

const INVITE_ROUTE = `POST ${HEATER_PATH}/invitations`;
const MEMBERS = [
  createMember(),
  createMember({ userId: "user-2", displayName: "Ken", role: "member" }),
];
const INVITATION = {
  id: "invitation-1",
  email: "mum@example.com",
  role: "watcher",
  isOperationGranted: false,
  state: "expired",
  expiresAt: "2027-01-10T03:00:00Z",
};

async function fillInvitation(email, reply) {
  const app = await openSettings({ replies: { [INVITE_ROUTE]: reply } });
  await pressButton("Invite by e-mail");
  await typeText("Their e-mail", email);
  return app;
}

test("a watcher is invited without operation by default", async () => {
  const { server } = await fillInvitation("mum@example.com", INVITATION);
  await pressControl("radio", "Watcher");
  await pressButton("Send invitation");
  await screen.findByText("Invitation on its way to mum@example.com");
  expect(server.listBodies(INVITE_ROUTE)).toEqual([
    { email: "mum@example.com", role: "watcher", isOperationGranted: false },
  ]);
});

test.each([
  ["mum@", /Enter an address like/],
  ["ken@example.com", /already in your household/],
])("inviting %s is refused beside the field", async (email, expected) => {
  await fillInvitation(email, new ApiError("alreadyMember", "email belongs to a member"));
  await pressButton("Send invitation");
  expect(await screen.findByRole("alert")).toHaveTextContent(expected);
});

test("an expired invitation can be sent again", async () => {
  const replies = { [`POST ${HEATER_PATH}/invitations/invitation-1/resend`]: INVITATION };
  await openSettings({ invitations: [INVITATION], replies });
  await pressButton(/Expired/);
  await pressButton("Send a new code");
  expect(await screen.findByText(/Invitation on its way/)).toBeOnTheScreen();
});

test.each([
  ["invitationUnknown", /isn't right/],
  ["invitationUsed", /already been used/],
  ["invitationExpired", /has expired/],
])("%s is explained beside the code", async (code, expected) => {
  const replies = { "POST /invitations/accept": new ApiError(code, "code", { code: "refused" }) };
  await renderApp({ heater: null, replies });
  await pressButton("I have an invitation");
  await typeText("Invitation code", "AAAA-AAAA-AAAA");
  await pressButton("Join");
  expect(await screen.findByRole("alert")).toHaveTextContent(expected);
});

test("a member who is made a watcher starts without operation", async () => {
  const route = `PUT ${HEATER_PATH}/members/user-2`;
  const { server } = await openSettings({ members: MEMBERS, replies: { [route]: MEMBERS[1] } });
  await pressButton(/Ken/);
  await pressControl("radio", "Watcher");
  await pressButton("Save");
  await screen.findByText("Saved");
  expect(server.listBodies(route)).toEqual([{ role: "watcher", isOperationGranted: false }]);
});

test("a removal that fails stays open and says why", async () => {
  await openSettings({ members: MEMBERS });
  await pressButton(/Ken/);
  await pressButton("Remove from household");
  await pressButton("Remove");
  expect(await screen.findByText(/Couldn't reach Hotwell/)).toBeOnTheScreen();
});

test("a watcher without operation can change nothing about the heater or its household", async () => {
  const watcher = createMember({ role: "watcher", canOperate: false, isOperationGranted: false });
  await openSettings({ heater: createViewOnlyHeater(), members: [watcher, MEMBERS[1]] });
  await screen.findByText("The owner has given you view-only access");
  const name = /Invite by|Ken|^Name|Time zone|Home location|Tank size|Unlink/;
  expect(screen.queryAllByRole(/button|switch/, { name })).toEqual([]);
});

test("the switcher shows another heater on Home", async () => {
  const other = createViewOnlyHeater({ id: "heater-2", name: "Mum's house" });
  await renderApp({
    replies: {
      "GET /heaters": { items: [createHeater(), other] },
      "GET /heaters/heater-2/status": createStatus({ heaterId: "heater-2", tankRemainingL: 92 }),
      "GET /heaters/heater-2/commands": { items: [] },
    },
  });
  await pressButton(/Maple Street/);
  await pressControl("radio", /Mum's house/);
  expect(await screen.findByText("92 of 460 L")).toBeOnTheScreen();
});

test("an open sheet does not pass on to the next heater when its own is lost", async () => {
  const other = createHeater({ id: "heater-2", name: "Cedar Lane" });
  const { server } = await openSettings({
    replies: { "GET /heaters": { items: [createHeater(), other] } },
  });
  await pressButton("Unlink heater");
  server.replies["GET /heaters"] = { items: [other] };
  await act(async () => server.socketHandlers.onConnectionChange(false));
  await screen.findByRole("heading", { name: "Cedar Lane" });
  expect(screen.queryByRole("button", { name: "Unlink" })).toBeNull();
});

test("a removed member is told which heater is gone", async () => {
  const { server } = await renderApp({ heater: createHeater({ role: "member" }) });
  await screen.findByText("200 of 460 L");
  server.replies["GET /heaters"] = { items: [] };
  await act(async () => server.socketHandlers.onConnectionChange(false));
  expect(await screen.findByText("You no longer have access to Maple Street")).toBeOnTheScreen();
});

test("unlinking is confirmed by the heater's name", async () => {
  const { server } = await openSettings({ replies: { [`DELETE ${HEATER_PATH}`]: "" } });
  await pressButton("Unlink heater");
  server.replies["GET /heaters"] = { items: [] };
  await pressButton("Unlink");
  expect(await screen.findByText("Maple Street is unlinked")).toBeOnTheScreen();
});

test("signing out reports no lost heater", async () => {
  await openSettings();
  await pressButton("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
  expect(screen.queryByText(/Maple Street/)).toBeNull();
});
