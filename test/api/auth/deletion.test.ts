import { EventEmitter, once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { issueResetToken } from "@/server/auth/password-reset";
import { pushRecords } from "@/server/sync/push";
import { authRoutes } from "@/shared/auth/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { syncRoutes } from "@/shared/sync/routes";
import { rowsMentioning } from "@/test/support/all-tables";
import { fillAccount, linkParent } from "@/test/support/fill-account";
import { postgresUrl } from "@/test/support/postgres";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const bodies = new EventEmitter();
const server = await startTestServer(
  { MENTOR_URL: model.url },
  {
    middleware: [
      (req, _res, next) => {
        if (req.path === syncRoutes.push.path)
          req.once("resume", () => bodies.emit("read"));
        next();
      },
    ],
  },
);
afterAll(() => server.stop().finally(model.close));

async function tablesMentioning(
  text: string,
  isMentioned = true,
): Promise<string[]> {
  const tables = Object.entries(await rowsMentioning(server.db, text));
  return tables
    .filter(([, rows]) => rows.length > 0 === isMentioned)
    .map(([name]) => name);
}

test("deleting a student leaves no trace in any table, and takes nothing from anyone else", async () => {
  const [student, classmate, parent] = [
    await server.premiumStudent(),
    await server.premiumStudent(),
    await server.parent(),
  ];
  const { id, email } = student.user;
  const things = await fillAccount(student, parent);
  await issueResetToken(server.db, email, new Date());
  await fillAccount(classmate, parent);
  const classmatesRows = await rowsMentioning(server.db, classmate.user.id);
  expect(
    await tablesMentioning(id, false),
    "tables that this test does not fill",
  ).toEqual([]);

  await student.call(authRoutes.deleteAccount);

  for (const trace of [id, email, ...Object.values(things)])
    expect(await tablesMentioning(trace)).toEqual([]);
  expect(await rowsMentioning(server.db, classmate.user.id)).toEqual(
    classmatesRows,
  );
  expect(await parent.call(parentRoutes.panel)).toMatchObject([
    { email: classmate.user.email },
  ]);

  const returning = await server.signUp("student", email);
  expect(
    (await returning.call(syncRoutes.pull, { query: { after: 0 } })).records,
  ).toEqual([]);
});

test("deleting a parent ends the link", async () => {
  const [student, parent] = [await server.student(), await server.parent()];
  await linkParent(student, parent);
  await parent.call(authRoutes.deleteAccount);
  expect(await tablesMentioning(parent.user.id)).toEqual([]);
  expect(await student.call(parentRoutes.links)).toEqual([]);
});

test("a push that was on its way when the account went is told to sign in, and leaves nothing", async () => {
  const student = await server.student();
  const body = JSON.stringify({ records: [] });
  const push = request(server.url + syncRoutes.push.path, {
    method: "POST",
    headers: { authorization: `Bearer ${student.token}` },
  });
  const admitted = once(bodies, "read");
  push.write(body.slice(0, 1));
  await admitted;
  await student.call(authRoutes.deleteAccount);
  const [response] = await once(push.end(body.slice(1)), "response");
  expect(await json(response)).toMatchObject({
    error: { code: "unauthorized" },
  });
  expect(await tablesMentioning(student.user.id)).toEqual([]);
});

test.runIf(postgresUrl)(
  "an account is deleted even while its records are being written",
  async () => {
    const student = await server.student();
    await student.call(syncRoutes.push, { body: { records: [] } });
    const waitingForLock = async () =>
      (
        await server.db.execute(
          sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).rows;
    let deleting: Promise<Response> | undefined;
    const writing = pushRecords(
      server.db,
      student.user.id,
      Date.now(),
      async () => {
        deleting = student.open(authRoutes.deleteAccount);
        await expect.poll(waitingForLock, { timeout: 20_000 }).toHaveLength(1);
        return [
          { kind: "task", id: "t", updatedAt: 1, writeId: "a", fields: null },
        ];
      },
    );
    // PostgreSQL may end either of the two.
    await Promise.allSettled([writing]);
    expect((await deleting)?.status).toBe(204);
    expect(await tablesMentioning(student.user.id)).toEqual([]);
  },
);
