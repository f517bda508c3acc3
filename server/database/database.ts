import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { join } from "node:path";

interface RowsResult extends PgQueryResultHKT {
  type: Record<"rows", this["row"][]>;
}

/**
 * Either engine, or a transaction on it. The embedded engine has one connection,
 * so inside a transaction every query must go through that transaction.
 */
export type Database = PgDatabase<RowsResult>;

export interface OpenDatabase {
  db: Database;
  /** Upkeep for an engine that does not do its own. */
  tidy?(): Promise<void>;
  close(): Promise<void>;
}

export function embeddedFolder(dataDir: string): string {
  return join(dataDir, "database");
}
