import type { KeyValueStorage } from "@/lib/store/key-value";
import { AppError } from "@/shared/api/error";

export const DEVICE_FORMAT = 1;
const FORMAT_KEY = "format";

/** Marks a new store with the format, and refuses to touch one that a later release wrote. */
export async function checkFormat(storage: KeyValueStorage): Promise<void> {
  const [format] = await storage.get([FORMAT_KEY]);
  if (!format) {
    await storage.update([], () => [[FORMAT_KEY, String(DEVICE_FORMAT)]]);
  } else if (Number(format) > DEVICE_FORMAT) {
    throw new AppError(
      0,
      "newer_format",
      `The device's data has format ${format}; this release reads up to ${DEVICE_FORMAT}.`,
    );
  }
}
