import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrationsFolder } from "@/drizzle/migrations-folder";
import type { Database } from "@/server/database/database";
import { SetupError } from "@/server/setup-error";

/** The data's format version is the number of migrations that it has been through. */
export async function formatVersion(db: Database): Promise<number> {
  const { rows } = await db.execute<{ version: number }>(
    sql`select count(*)::int as version from drizzle.__drizzle_migrations`,
  );
  return rows[0]?.version ?? 0;
}

export async function refuseNewerFormat(db: Database): Promise<void> {
  const found = await formatVersion(db);
  const known = readMigrationFiles({ migrationsFolder }).length;
  if (found > known) {
    throw new SetupError(
      `The database has format ${found}, and this release reads up to ${known}. Install a newer Sorudaş.`,
    );
  }
}
