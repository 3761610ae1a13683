import type { ErrorCode } from "@shared/api/errors";

/** What can go wrong before the server has a say. */
export type DeviceErrorCode =
  | "offline"
  | "device_full"
  | "file_missing"
  | "server_address_invalid"
  | "server_address_insecure"
  | "server_address_missing"
  | "server_not_found"
  | "unknown";

export type AppErrorCode = ErrorCode | DeviceErrorCode;

export class ApiError extends Error {
  constructor(
    readonly code: AppErrorCode,
    /** 0 when no answer came. */
    readonly status = 0,
    readonly fields?: Record<string, string>,
  ) {
    super(code);
    this.name = "ApiError";
  }
}

export const errorCodeOf = (error: unknown): AppErrorCode =>
  error instanceof ApiError ? error.code : "unknown";

/** The same request may succeed later, so it counts as no refusal. */
export function isTemporary(error: unknown) {
  if (!(error instanceof ApiError)) return false;
  return error.code === "offline" || error.status === 429 || error.status === 401 || error.status >= 500;
}

export const endsPracticeAccess = (code: AppErrorCode) =>
  code === "not_linked" || code === "archived" || code === "practice_closed";
