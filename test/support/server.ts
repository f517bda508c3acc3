import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  accountAt,
  createApiClient,
  type Account,
  type ApiClient,
} from "@/dev/api-client";
import { openMemoryDatabase } from "@/dev/memory-database";
import { recordMembership } from "@/server/billing/memberships";
import type { Database } from "@/server/database/database";
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from "@/server/server";
import type { Environment } from "@/server/settings";
import type { Role, Session } from "@/shared/auth/routes";
import { signUpAt, testPassword } from "@/test/support/accounts";
import { createScratchDatabase, postgresUrl } from "@/test/support/postgres";

export { testPassword, type Account };

export interface TestServer extends RunningServer {
  db: Database;
  /** Every line logged so far. */
  logs: string[];
  /** A caller who is not signed in. */
  anyone: ApiClient;
  signUp(role?: Role, email?: string): Promise<Account>;
  student(): Promise<Account>;
  parent(): Promise<Account>;
  premiumStudent(): Promise<Account>;
  setPremiumUntil(account: Account, expiresAt: Date): Promise<void>;
  /** The same account, calling this server. */
  as(session: Session): Account;
  /** A second server on the same database. Stop it before this one. */
  startTwin(env?: Environment): Promise<TestServer>;
}

/**
 * A real server on a free loopback port, with an empty database: in memory, or on
 * PostgreSQL when TEST_DATABASE_URL is set. Start one per test file, and an account per test.
 */
export async function startTestServer(
  settings: Environment = {},
  options: Omit<ServerOptions, "env"> = {},
): Promise<TestServer> {
  const needsDatabase = !options.database && !settings.DATABASE_URL;
  const scratch =
    needsDatabase && postgresUrl
      ? await createScratchDatabase(postgresUrl)
      : undefined;
  const database =
    needsDatabase && !scratch ? await openMemoryDatabase() : options.database;
  const dataDir = await mkdtemp(join(tmpdir(), "sorudas-test-"));
  const env = {
    PORT: "0",
    DATA_DIR: dataDir,
    DATABASE_URL: scratch?.url,
    MENTOR_DOWNLOAD: "off",
    ...settings,
  };
  const logs: string[] = [];
  const server = await startServer({
    ...options,
    env,
    database,
    logTo: {
      write(line) {
        logs.push(line);
        if (line.includes('"request failed"')) console.error(line);
      },
    },
  });
  const { db } = server.context;
  const signUp = (role?: Role, email?: string) =>
    signUpAt(server.url, role, email);

  function setPremiumUntil({ user }: Account, expiresAt: Date): Promise<void> {
    return recordMembership(db, {
      seller: "web",
      purchaseId: user.id,
      userId: user.id,
      expiresAt,
      statedAt: new Date(),
    });
  }

  return {
    ...server,
    db,
    logs,
    anyone: createApiClient(server.url),
    as: (session) => accountAt(server.url, session),
    signUp,
    setPremiumUntil,
    student: () => signUp("student"),
    parent: () => signUp("parent"),
    async premiumStudent() {
      const account = await signUp("student");
      await setPremiumUntil(account, new Date(Date.now() + 30 * 86_400_000));
      return account;
    },
    startTwin: (more) =>
      startTestServer(
        { ...settings, DATABASE_URL: env.DATABASE_URL, ...more },
        { ...options, database: database && { db, close: async () => {} } },
      ),
    async stop() {
      await server.stop();
      await scratch?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
