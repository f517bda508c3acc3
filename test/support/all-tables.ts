import { sql } from "drizzle-orm";
import type { Database } from "@/server/database/database";

/** For every table in the database, the rows whose text holds `mention`. */
export async function rowsMentioning(
  db: Database,
  mention: string,
): Promise<Record<string, string[]>> {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const found: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await db.execute<{ text: string }>(
      sql`select whole::text as text from ${sql.identifier(name)} as whole where strpos(whole::text, ${mention}) > 0 order by 1`,
    );
    found[name] = rows.map(({ text }) => text);
  }
  return found;
}
