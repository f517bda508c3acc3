import type { Logger } from "pino";
import type { Database } from "@/server/database/database";
import type { Handler } from "@/server/http/implement";
import { oncePer } from "@/server/once-per";
import type { Environment, Settings } from "@/server/settings";

/** What one running server gives each of its features. */
export interface Context {
  db: Database;
  log: Logger;
  settings: Settings;
  /** For a feature's own settings: `readSettings(schema, context.env)`. */
  env: Environment;
  /** Where users reach this server, without a final slash. Known once it listens. */
  publicUrl(): string;
  /** Where this machine reaches it. */
  localUrl(): string;
}

export interface Feature {
  handlers: Handler[];
  /** Runs once the server listens. Long work must go on in the background. */
  start?(): void | Promise<void>;
  /** Runs as the server stops taking connections, to end work that would not end by itself. */
  stop?(): void | Promise<void>;
  /** Runs after the last request, while the database is still open. */
  close?(): void | Promise<void>;
  /** Fields to add to `GET /health`. */
  health?(): Record<string, unknown> | Promise<Record<string, unknown>>;
  /** Housekeeping, run every few minutes by every copy of the server. */
  sweep?(now: Date): Promise<unknown>;
}

export type FeatureFactory = (context: Context) => Feature;

/** Something that features share, such as a client or a pool: made on first use, once per server. */
export function perServer<Service>(
  create: (context: Context) => Service,
): (context: Context) => Service {
  return oncePer(create);
}
