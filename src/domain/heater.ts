import type { Capability, Heater, HeaterStatus, Permission } from "@/domain/api-types";

/** Only `live` readings are current, and only then can a command be sent. */
export type Availability =
  "live" | "updating" | "phoneOffline" | "serverUnreachable" | "heaterOffline";

type ConnectionFacts = {
  isPhoneOnline: boolean;
  isServerReachable: boolean;
  isStatusCurrent: boolean;
  isHeaterOnline: boolean;
};

export function getAvailability(facts: ConnectionFacts): Availability {
  if (!facts.isPhoneOnline) return "phoneOffline";
  if (!facts.isServerReachable) return "serverUnreachable";
  if (!facts.isStatusCurrent) return "updating";
  return facts.isHeaterOnline ? "live" : "heaterOffline";
}

export function hasCapability(heater: Heater, capability: Capability): boolean {
  return heater.capabilities.includes(capability);
}

export function hasPermission(heater: Heater, permission: Permission): boolean {
  return heater.permissions.includes(permission);
}

export function hasFault(status: HeaterStatus): boolean {
  return status.errorCode !== null || status.bathState === "error";
}

export function calculateTankPct(
  remainingL: number | null,
  capacityL: number | null,
): number | null {
  if (remainingL === null || capacityL === null) return null;
  return Math.min(100, Math.round((remainingL / capacityL) * 100));
}
