import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";
import { migrationsFolder } from "@/drizzle/migrations-folder";
import type { Database, OpenDatabase } from "@/server/database/database";
import { refuseNewerFormat } from "@/server/database/format";
import { oncePer } from "@/server/once-per";
import { SetupError } from "@/server/setup-error";

const connectionTimeoutMillis = 8_000;

/** Servers that start together take turns, so each migration runs once. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot reach the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('sorudas migrations'))",
    );
    const db = drizzle(client);
    await migrate(db, { migrationsFolder });
    await refuseNewerFormat(db);
  } finally {
    await client.end();
  }
}

/** Drizzle never gives a connection back if BEGIN fails, so database restarts would empty the pool. */
function overPool(pool: pg.Pool): Database {
  const db: Database = drizzle(pool);
  const over = oncePer((client: pg.PoolClient): Database => drizzle(client));
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return over(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}

export async function openPostgres(
  connectionString: string,
  max: number,
  log: Logger,
): Promise<OpenDatabase> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString, max, connectionTimeoutMillis });
  // Without listeners, a database restart would end the process. The pool reconnects by itself.
  pool.on("connect", (client) =>
    client.on("error", (err) =>
      log.warn({ err }, "lost a database connection"),
    ),
  );
  pool.on("error", () => {});
  return { db: overPool(pool), close: () => pool.end() };
}
