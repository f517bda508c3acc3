import { mkdir, open } from "node:fs/promises";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { DataDirInUse, SetupError } from "@/server/setup-error";

/**
 * Two processes on one embedded database would silently lose rows.
 * The system's own lock ends with the process, so a crash leaves none behind.
 */
export async function lockDataDir(
  dataDir: string,
): Promise<() => Promise<void>> {
  const file = await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => open(join(dataDir, "database.lock"), "a+"))
    .catch((error: Error) => {
      throw new SetupError(`Cannot write to DATA_DIR: ${error.message}`);
    });
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new DataDirInUse(
    `Another Sorudaş server is using ${dataDir}. Stop it, or set another DATA_DIR.`,
  );
}
