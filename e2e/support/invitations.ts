import { expect } from "@playwright/test";
import type { DevServer, Household } from "./dev-server";

/** Waits for the invitation mail to `email`, and returns its code. */
export async function readInvitationCode(server: DevServer, email: string): Promise<string> {
  const findMail = async () =>
    (await server.request("GET", "/dev/mail")).items.findLast((mail) => mail.recipient === email);
  await expect.poll(findMail).toBeDefined();
  return (await findMail()).text.match(/code=([\w-]+)/)[1];
}

/** Signs someone up, invites them and accepts the code. Returns their session. */
export async function joinHousehold(
  server: DevServer,
  household: Household,
  displayName: string,
  access: object = { role: "member" },
) {
  const session = await server.signUp(displayName);
  const { email } = session.user;
  await household.request("POST", "invitations", { email, ...access });
  const code = await readInvitationCode(server, email);
  await server.request("POST", "/invitations/accept", { code }, session.token);
  return session;
}
