import type { Schemas } from "@/domain/api-types";

export type Invitation = Schemas["InvitationResponse"];
export type Member = Schemas["MemberResponse"];
export type MemberAccess = Required<Schemas["MemberAccess"]>;
export type Role = Schemas["Role"];

/** A member always operates, so a member who is made a watcher starts without operation. */
export function getAccess({ role, isOperationGranted }: Member): MemberAccess {
  return role === "watcher"
    ? { role, isOperationGranted }
    : { role: "member", isOperationGranted: false };
}

/** True when the invitation leads nowhere unless the owner sends it again. */
export function hasFailed({ state }: Invitation): boolean {
  return state === "expired" || state === "undeliverable";
}
