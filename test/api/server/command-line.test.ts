import { existsSync, statSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { accountAt, createApiClient } from "@/dev/api-client";
import { mailboxRoutes } from "@/dev/mail/handlers";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { sandboxStoreRoutes } from "@/dev/store/routes";
import manifest from "@/package.json" with { type: "json" };
import { drain, listen } from "@/server/http/listen";
import { authRoutes } from "@/shared/auth/routes";
import { billingRoutes } from "@/shared/billing/routes";
import { formulaRoutes } from "@/shared/formulas/routes";
import { signUpAt } from "@/test/support/accounts";
import { buildCommandLine } from "@/test/support/command-line";
import { download, pageFixture, upload } from "@/test/support/files";
import { fillAccount } from "@/test/support/fill-account";
import { createScratchDatabase, postgresUrl } from "@/test/support/postgres";
import { nameOf, routeExamples, send } from "@/test/support/route-examples";

const sorudas = await buildCommandLine();
afterAll(sorudas.remove);
// The first start creates the database, which is slow on a busy machine.
beforeAll(async () => void (await (await sorudas.serve({})).kill("SIGTERM")));

test("--help lists the commands and settings, and --version the release", async () => {
  expect((await sorudas.run(["--help"])).stdout).toMatch(
    /serve.*grant.*DATABASE_URL/s,
  );
  expect((await sorudas.run(["--version"])).stdout.trim()).toBe(
    manifest.version,
  );
});

test.each([
  [{ PORT: "eighty" }, "Bad setting PORT: expected a port number"],
  [
    { PAGE_READERS: "two" },
    "Bad setting PAGE_READERS: expected a number of threads",
  ],
  [
    { DATABASE_URL: "mysql://root:hunter2@127.0.0.1" },
    "Bad setting DATABASE_URL: expected a postgres:// URL",
  ],
  [
    { SMTP_URL: "localhost:25" },
    "Bad setting SMTP_URL: expected an smtp:// or smtps:// URL",
  ],
  [
    { APPLE_APP_ID: "42", STORE_PRODUCT: "premium" },
    "Bad setting APPLE_ROOT_CERTS: needed with APPLE_APP_ID",
  ],
  [
    { MEMBERSHIP_SECRET: "whsec_c2hvcnQ=" },
    "Bad setting MEMBERSHIP_SECRET: expected whsec_ and at least 24 random bytes in base64",
  ],
])("serve names the bad setting in %o", async (env, message) => {
  expect(await sorudas.run(["serve"], env)).toEqual({
    code: 1,
    stdout: "",
    stderr: `${message}\n`,
  });
});

test("serve keeps its folder to itself, stops cleanly, and has its data after a restart", async () => {
  const first = await sorudas.serve({});
  const { token, user } = await signUpAt(first.url, "student");
  expect(await sorudas.run(["serve"])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Another Sorudaş server is using"),
  });
  expect(await first.kill("SIGTERM")).toBe(0);

  const second = await sorudas.serve({});
  expect(await createApiClient(second.url, token).call(authRoutes.me)).toEqual(
    user,
  );
  const later = await signUpAt(second.url, "parent");
  await second.kill("SIGKILL");

  const third = await sorudas.serve({});
  expect(
    await createApiClient(third.url, later.token).call(authRoutes.me),
  ).toEqual(later.user);
  expect(await third.kill("SIGINT")).toBe(0);
});

test("serve says so when its port is taken", async ({ onTestFinished }) => {
  const other = createServer();
  const { port } = new URL(await listen(other, "127.0.0.1", 0));
  onTestFinished(() => drain(other));
  expect(await sorudas.run(["serve"], { PORT: port })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      `Cannot listen on HOST 127.0.0.1, PORT ${port}`,
    ),
  });
});

test("serve has no sandbox store and no mailbox", async () => {
  const server = await sorudas.serve({});
  const student = await signUpAt(server.url, "student");
  expect((await student.open(sandboxStoreRoutes.purchase)).status).toBe(404);
  expect((await student.open(mailboxRoutes.messages)).status).toBe(404);
  expect((await student.call(billingRoutes.entitlement)).premium).toBe(false);
  await server.kill("SIGTERM");
});

test("grant gives and ends a web membership, whether or not the server is running", async () => {
  const server = await sorudas.serve({});
  const student = await signUpAt(server.url, "student", "ilk@example.com");
  expect(
    (await sorudas.run(["grant", "İLK@example.com", "--days", "30"])).stdout,
  ).toContain("ilk@example.com has Premium until");
  expect(await student.call(billingRoutes.entitlement)).toMatchObject({
    premium: true,
    source: "web",
  });
  expect(
    await sorudas.run(["grant", "nobody@example.com", "--days", "1"]),
  ).toMatchObject({
    code: 1,
    stderr: "No account has the address nobody@example.com.\n",
  });
  expect(
    statSync(join(sorudas.folder, "data/grant-key.json")).mode & 0o077,
  ).toBe(0);

  await server.kill("SIGTERM");
  expect(
    (await sorudas.run(["grant", "ilk@example.com", "--days", "0"])).stdout,
  ).toBe("ilk@example.com has no Premium.\n");
});

test.each(["-1", "1.5", "soon", "99999"])(
  "grant refuses --days %s",
  async (days) => {
    expect(
      await sorudas.run(["grant", "a@example.com", "--days", days]),
    ).toMatchObject({
      code: 1,
      stderr: expect.stringContaining("whole number"),
    });
  },
);

test("grant in the wrong folder says so, and makes no database there", async () => {
  const DATA_DIR = join(sorudas.folder, "wrong");
  expect(
    (await sorudas.run(["grant", "a@example.com", "--days", "1"], { DATA_DIR }))
      .stderr,
  ).toContain("There is no database in");
  expect(existsSync(DATA_DIR)).toBe(false);
});

test("the bundle finds its workers and data files: no route breaks in it", async ({
  onTestFinished,
}) => {
  const model = await startScriptedModel();
  onTestFinished(model.close);
  const server = await sorudas.serve({ MENTOR_URL: model.url });
  const student = await signUpAt(server.url, "student");
  await sorudas.run(["grant", student.user.email, "--days", "1"]);
  const things = await fillAccount(
    student,
    await signUpAt(server.url, "parent"),
  );
  for (const example of routeExamples(things).use) {
    const response = await send(student, example);
    expect(
      response.status,
      `${nameOf(example.route)} ${await response.text()}`,
    ).toBeLessThan(500);
  }
  const { drawings } = await student.call(formulaRoutes.typeset, {
    body: { formulas: [{ tex: "x^2", display: false }] },
  });
  expect(drawings).toEqual([expect.any(Array)]);
  await server.kill("SIGTERM");
}, 120_000);

test.runIf(postgresUrl)(
  "copy-to-postgres carries sessions and files over, and only into an empty database",
  async ({ onTestFinished }) => {
    const { url: DATABASE_URL, drop } = await createScratchDatabase(
      postgresUrl!,
    );
    onTestFinished(drop);
    const copy = () => sorudas.run(["copy-to-postgres"], { DATABASE_URL });
    const small = await sorudas.serve({});
    const student = await signUpAt(small.url, "student");
    const { id } = await upload(student, pageFixture("two-columns.jpg"));
    const photo = await download(student, id);
    expect((await copy()).stderr).toContain("Another Sorudaş server is using");
    await small.kill("SIGTERM");

    expect(await copy()).toMatchObject({ code: 0, stderr: "" });
    expect((await copy()).stderr).toContain("already has accounts");
    const grown = await sorudas.serve({ DATABASE_URL });
    expect(
      photo.equals(await download(accountAt(grown.url, student), id)),
    ).toBe(true);
    await grown.kill("SIGTERM");
  },
);
