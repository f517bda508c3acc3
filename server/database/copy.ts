import { sql } from "drizzle-orm";
import { users } from "@/drizzle/schema/auth";
import type { Database } from "@/server/database/database";
import { withExistingDatabase } from "@/server/database/open";
import {
  readSettings,
  settingsSchema,
  type Environment,
} from "@/server/settings";
import { SetupError } from "@/server/setup-error";

/** Few, because one row can hold a 15 MB file. */
const rowsAtOnce = 10;

/** Each table after those that it refers to. */
async function tablesInOrder(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    with recursive reached (id, depth) as (
      select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      union all
      select conrelid, depth + 1 from reached join pg_constraint on confrelid = id and conrelid <> id
    )
    select id::regclass::text as name from reached group by id order by max(depth)`);
  return rows.map(({ name }) => name);
}

async function copyTable(
  from: Database,
  to: Database,
  name: string,
): Promise<void> {
  const table = sql.identifier(name);
  await from.transaction(async (source) => {
    await source.execute(
      sql`declare unread cursor for select to_json(whole)::text as json from ${table} as whole`,
    );
    for (;;) {
      const { rows } = await source.execute<{ json: string }>(
        sql.raw(`fetch ${rowsAtOnce} from unread`),
      );
      if (rows.length === 0) return;
      const batch = `[${rows.map(({ json }) => json).join()}]`;
      await to.execute(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${batch}::text::json)`,
      );
    }
  });
}

/** Copies all or nothing, and gives the number of accounts. */
function copyDatabase(from: Database, to: Database): Promise<number> {
  return to.transaction(async (target) => {
    if ((await target.$count(users)) > 0)
      throw new SetupError(
        "The database at DATABASE_URL already has accounts. Use an empty one.",
      );
    for (const name of await tablesInOrder(from))
      await copyTable(from, target, name);
    return target.$count(users);
  });
}

export function copyToPostgres(env: Environment): Promise<number> {
  const settings = readSettings(settingsSchema, env);
  if (!settings.DATABASE_URL)
    throw new SetupError(
      "Set DATABASE_URL to the PostgreSQL database to copy into.",
    );
  return withExistingDatabase(
    { ...settings, DATABASE_URL: undefined },
    (embedded) =>
      withExistingDatabase(settings, (postgres) =>
        copyDatabase(embedded, postgres),
      ),
  );
}
