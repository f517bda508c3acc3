import { AppError, hasCode } from "@/shared/api/error";

/** How browsers, Android's SQLite and file system, and iOS each say that there is no room. */
const NO_ROOM = /quota|disk is full|SQLITE_FULL|ENOSPC|space/i;

export function saveError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  return NO_ROOM.test(String(cause))
    ? new AppError(0, "device_full", "The device is full.", { cause })
    : new AppError(0, "save_failed", "The device could not save.", { cause });
}

export function isSaveError(error: unknown): boolean {
  return hasCode(error, "device_full", "save_failed");
}
