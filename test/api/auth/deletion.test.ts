import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { issueResetToken } from "@/server/auth/password-reset";
import { authRoutes } from "@/shared/auth/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { syncRoutes } from "@/shared/sync/routes";
import { rowsMentioning } from "@/test/support/all-tables";
import { fillAccount, linkParent } from "@/test/support/fill-account";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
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
