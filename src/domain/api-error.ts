import type { ErrorCode } from "@/domain/api-types";

/** `unreachable` means that no answer arrived, so the request may or may not have been applied. */
export type FailureCode = ErrorCode | "unreachable";

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly fields: Record<string, string>;

  constructor(code: FailureCode, message: string, fields: Record<string, string> = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
