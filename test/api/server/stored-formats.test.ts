import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import sharp from "sharp";
import { expect, test } from "vitest";
import { openMemoryDatabase } from "@/dev/memory-database";
import { migrationsFolder } from "@/drizzle/migrations-folder";
import { authRoutes } from "@/shared/auth/routes";
import { mentorRoutes } from "@/shared/mentor/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { kinds, type Kind } from "@/shared/sync/kinds";
import { recordRoutes } from "@/shared/sync/record-routes";
import { syncRoutes } from "@/shared/sync/routes";
import { download } from "@/test/support/files";
import { startTestServer, testPassword } from "@/test/support/server";

const formats = readMigrationFiles({ migrationsFolder }).map(
  (_, earlier) => earlier + 1,
);

test.for(formats)(
  "a database of format %i opens with all that it held",
  async (format, { onTestFinished }) => {
    const dump = gunzipSync(
      readFileSync(`test/fixtures/server/format-${format}.sql.gz`),
    ).toString();
    const server = await startTestServer(
      {},
      { database: await openMemoryDatabase(dump) },
    );
    onTestFinished(server.stop);
    const signIn = async (email: string) =>
      server.as(
        await server.anyone.call(authRoutes.signIn, {
          body: { email, password: testPassword },
        }),
      );
    const [student, parent] = [
      await signIn("student@example.com"),
      await signIn("parent@example.com"),
    ];

    const { records } = await student.call(syncRoutes.pull, {
      query: { after: 0 },
    });
    expect(
      records.filter(
        ({ kind, fields }) =>
          fields && !kinds[kind as Kind].safeParse(fields).success,
      ),
    ).toEqual([]);
    const latest = (wanted: Kind) => ({
      params: { id: records.findLast(({ kind }) => kind === wanted)!.id },
    });
    expect(
      await student.call(recordRoutes.mockExam.get, latest("mockExam")),
    ).toMatchObject({ totalNet: 28, analysisStatus: "done" });
    expect(
      (
        await student.call(
          recordRoutes.notebookPage.get,
          latest("notebookPage"),
        )
      ).strokes,
    ).toHaveLength(7);
    const { imagePath } = await student.call(
      recordRoutes.mistakeItem.get,
      latest("mistakeItem"),
    );
    expect(
      (await sharp(await download(student, imagePath)).metadata()).width,
    ).toBe(1191);

    const [thread] = await student.call(mentorRoutes.threads);
    expect(
      (await student.call(mentorRoutes.thread, { params: thread! })).messages,
    ).toMatchObject([
      { text: expect.stringContaining("Türev nedir?") },
      { role: "mentor", status: "done" },
    ]);
    expect(await parent.call(parentRoutes.panel)).toMatchObject([
      { email: "student@example.com" },
    ]);
  },
);

test("the embedded engine keeps its major version, since another cannot open an existing DATA_DIR", async ({
  onTestFinished,
}) => {
  const { db, close } = await openMemoryDatabase();
  onTestFinished(close);
  expect(
    (
      await db.execute(
        sql`select current_setting('server_version_num')::int / 10000 as major`,
      )
    ).rows,
  ).toEqual([{ major: 19 }]);
});
