import type { TFunction } from "i18next";
import type { Role } from "@/domain/household";

export function describeRole(t: TFunction, role: Role, canOperate: boolean): string {
  if (role !== "watcher") return t(`household.role.${role}`);
  return t(canOperate ? "household.watcherControlsOn" : "household.watcherControlsOff");
}
