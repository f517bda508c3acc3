import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Database } from "@/server/database/database";
import { withExistingDatabase } from "@/server/database/open";
import type { Context } from "@/server/feature";
import type { Settings } from "@/server/settings";
import { DataDirInUse, SetupError } from "@/server/setup-error";
import { AppError } from "@/shared/api/error";

/** How a command reaches the server that holds the embedded database. */
export interface LocalAccess {
  url: string;
  secret: string;
}

function keyFile({ DATA_DIR }: Settings, command: string): string {
  return join(DATA_DIR, `${command}-key.json`);
}

/** Leaves a command's secret where only the owner of DATA_DIR can read it. */
export async function publishAccess(
  { settings, localUrl }: Context,
  command: string,
  secret: string,
): Promise<void> {
  if (settings.DATABASE_URL) return;
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  await writeFile(
    keyFile(settings, command),
    JSON.stringify({ url: localUrl(), secret }),
    { mode: 0o600 },
  );
}

/** Does a command's work on the database, or through the server if one has it locked. */
export async function runOnData<Result>(
  settings: Settings,
  command: string,
  ways: {
    direct(db: Database): Promise<Result>;
    throughServer(access: LocalAccess): Promise<Result>;
  },
): Promise<Result> {
  try {
    return await withExistingDatabase(settings, ways.direct);
  } catch (error) {
    if (!(error instanceof DataDirInUse)) throw error;
  }
  try {
    return await ways.throughServer(
      JSON.parse(await readFile(keyFile(settings, command), "utf8")),
    );
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new SetupError(
      `The server that is using ${settings.DATA_DIR} did not answer. Try again once it has started.`,
    );
  }
}
