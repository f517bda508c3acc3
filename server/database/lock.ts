import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { lockFile, type Unlock } from "@/server/file-lock";
import { DataDirInUse, SetupError } from "@/server/setup-error";

/** Two processes on one embedded database would silently lose rows. */
export async function lockDataDir(dataDir: string): Promise<Unlock> {
  const unlock = await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => lockFile(join(dataDir, "database.lock")))
    .catch((error: Error) => {
      throw new SetupError(`Cannot write to DATA_DIR: ${error.message}`);
    });
  if (unlock) return unlock;
  throw new DataDirInUse(
    `Another Sorudaş server is using ${dataDir}. Stop it, or set another DATA_DIR.`,
  );
}
