import { existsSync } from "node:fs";
import type { Logger } from "pino";
import {
  type Database,
  embeddedFolder,
  type OpenDatabase,
} from "@/server/database/database";
import { createLog } from "@/server/log";
import type { Settings } from "@/server/settings";
import { SetupError } from "@/server/setup-error";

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

/** For a command: run in the wrong folder, it must not create an empty database there. */
export async function withExistingDatabase<Result>(
  settings: Settings,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  if (
    !settings.DATABASE_URL &&
    !existsSync(embeddedFolder(settings.DATA_DIR))
  ) {
    throw new SetupError(
      `There is no database in ${settings.DATA_DIR}. Use the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  const { db, close } = await openDatabase(settings, createLog("error"));
  return work(db).finally(close);
}
