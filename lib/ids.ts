import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** A random UUID. Browsers withhold `randomUUID` from plain-http pages, but not random bytes. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
