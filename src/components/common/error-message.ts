import type { TFunction } from "i18next";
import { ApiError } from "@/domain/api-error";
import type { Command } from "@/domain/api-types";
import { CommandFailedError } from "@/domain/commands";

/** The user's sentence for any error. A code from a newer server gets the general one. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof CommandFailedError) return describeCommandFailure(t, error.command);
  const fallback = t("errors.serverError");
  return error instanceof ApiError ? t(`errors.${error.code}`, fallback) : fallback;
}

export function describeCommandFailure(t: TFunction, command: Command): string {
  if (command.state === "expired") return t("command.expired");
  return t(`command.failed.${command.failReason ?? "refused"}`, t("command.failed.refused"));
}
