import type { Logger } from "pino";
import type { OpenDatabase } from "@/server/database/database";
import type { Settings } from "@/server/settings";

/** Opens and migrates the database that the settings name, loading only that engine. */
export async function openDatabase(
  { DATABASE_URL, DATABASE_POOL, DATA_DIR }: Settings,
  log: Logger,
): Promise<OpenDatabase> {
  if (DATABASE_URL) {
    const { openPostgres } = await import("@/server/database/postgres");
    return openPostgres(DATABASE_URL, DATABASE_POOL, log);
  }
  const { openEmbedded } = await import("@/server/database/embedded");
  return openEmbedded(DATA_DIR);
}
