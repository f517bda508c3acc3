import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { describe, expect, test } from "vitest";
import { migrationsFolder } from "@/drizzle/migrations-folder";
import { formatVersion } from "@/server/database/format";
import { authRoutes } from "@/shared/auth/routes";
import { healthRoutes } from "@/shared/health/routes";
import { createScratchDatabase, postgresUrl } from "@/test/support/postgres";
import { startPostgres } from "@/test/support/postgres-cluster";
import { startTestServer } from "@/test/support/server";

describe.runIf(postgresUrl)("on PostgreSQL", () => {
  test("servers that start together on an empty database migrate it once", async ({
    onTestFinished,
  }) => {
    const { url, drop } = await createScratchDatabase(postgresUrl!);
    onTestFinished(drop);
    const servers = await Promise.all(
      [1, 2, 3].map(() => startTestServer({ DATABASE_URL: url })),
    );
    for (const { stop } of servers) onTestFinished(stop);
    expect(await formatVersion(servers[0]!.db)).toBe(
      readMigrationFiles({ migrationsFolder }).length,
    );
  });

  test("the server rides out database crashes that cut its transactions", async ({
    onTestFinished,
  }) => {
    const cluster = await startPostgres();
    onTestFinished(cluster.remove);
    const server = await startTestServer({
      DATABASE_URL: cluster.url,
      DATABASE_POOL: "2",
    });
    onTestFinished(server.stop);
    const student = await server.student();

    async function transactUntilCut(): Promise<never> {
      for (;;) await server.db.transaction((tx) => tx.execute(sql`select 1`));
    }
    for (let crash = 0; crash < 8; crash++) {
      await Promise.allSettled([
        transactUntilCut(),
        transactUntilCut(),
        cluster.crash(),
      ]);
      const whileDown = await server.anyone.open(healthRoutes.health);
      await cluster.start();
      expect(whileDown.status).toBe(503);
      expect(await student.call(authRoutes.me)).toEqual(student.user);
    }
  });
});
