import { open } from "node:fs/promises";
import { tryLock } from "fs-native-extensions";

export type Unlock = () => Promise<void>;

/** Null if it is held already. The system's own lock ends with the process, so a crash leaves none behind. */
export async function lockFile(path: string): Promise<Unlock | null> {
  const file = await open(path, "a+");
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  return null;
}
