import { join } from "node:path";
import lockfile from "proper-lockfile";
import { SetupError } from "@/server/setup-error";

export class DataDirInUse extends SetupError {}

/** Two processes on one embedded database would silently lose rows. */
export async function lockDataDir(
  dataDir: string,
): Promise<() => Promise<void>> {
  try {
    return await lockfile.lock(dataDir, {
      lockfilePath: join(dataDir, "database.lock"),
      stale: 60_000,
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ELOCKED") throw error;
    throw new DataDirInUse(
      `Another Sorudaş server is using ${dataDir}. Stop it, or set another DATA_DIR.`,
    );
  }
}
