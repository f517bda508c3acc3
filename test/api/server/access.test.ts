import { afterAll, expect, test } from "vitest";
import type { ApiClient } from "@/dev/api-client";
import { startMailbox } from "@/dev/mail/mailbox";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { startSession } from "@/server/auth/sessions";
import { authRoutes } from "@/shared/auth/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { accessTable, type Audience } from "@/test/api/server/access-table";
import { rowsMentioning } from "@/test/support/all-tables";
import { fillAccount, linkParent } from "@/test/support/fill-account";
import {
  nameOf,
  routeExamples,
  send,
  type Belongings,
} from "@/test/support/route-examples";
import {
  startTestServer,
  testPassword,
  type Account,
} from "@/test/support/server";

const [model, mailbox] = [await startScriptedModel(), await startMailbox()];
const server = await startTestServer({
  MENTOR_URL: model.url,
  SMTP_URL: mailbox.smtpUrl,
  LOG_LEVEL: "debug",
});
afterAll(() => server.stop().finally(model.close).finally(mailbox.close));

const owner = await server.premiumStudent();
const owned = await fillAccount(owner, await server.parent());

type Visitor = () => Promise<ApiClient & Partial<Account>>;

/** A fresh session for each call, since one of the calls signs out. */
function visitingAs({ user }: Account): Visitor {
  return async () => server.as(await startSession(server.db, user, new Date()));
}

/** Calls every route, naming `things`. Whatever would make the visitor a thing of its own comes last. */
async function tryEveryRoute(visitor: Visitor, things: Belongings) {
  const examples = routeExamples({
    ...things,
    secret: "the-visitors-own-text",
  });
  const outcomes: Record<string, string> = {};
  let seen = "";
  for (const example of [
    ...examples.public,
    ...examples.use,
    ...examples.create.reverse(),
    ...examples.remove,
  ]) {
    const client = await visitor();
    if (example.route === authRoutes.chooseRole)
      example.body = { role: client.user?.role ?? "student" };
    const response = await send(client, example);
    const reply = await response.text();
    outcomes[nameOf(example.route)] = response.ok
      ? "ok"
      : JSON.parse(reply).error.code;
    seen += reply;
  }
  return { outcomes, seen };
}

function expectedOutcomes(refusals: Partial<Record<Audience, string>>) {
  return Object.fromEntries(
    Object.entries(accessTable).map(([name, [audience, outcome]]) => [
      name,
      refusals[audience] ?? outcome,
    ]),
  );
}

const signedOut = {
  "signed in": "unauthorized",
  students: "unauthorized",
  Premium: "unauthorized",
  parents: "unauthorized",
};
const notAStudent = { students: "forbidden", Premium: "forbidden" };
const notAParent = { parents: "forbidden" };

const visitors = [
  {
    who: "no one",
    refusals: signedOut,
    arrive: async () => async () => server.anyone,
  },
  {
    who: "an account with no role",
    refusals: { ...notAStudent, ...notAParent },
    arrive: async () => visitingAs(await server.signUp()),
  },
  {
    who: "another student",
    refusals: notAParent,
    arrive: async () => visitingAs(await server.premiumStudent()),
  },
  {
    who: "a student whose Premium has expired",
    refusals: { ...notAParent, Premium: "premium_required" },
    async arrive() {
      const student = await server.premiumStudent();
      await server.setPremiumUntil(student, new Date(Date.now() - 1));
      return visitingAs(student);
    },
  },
  {
    who: "a linked parent",
    refusals: notAStudent,
    knowsOwner: true,
    async arrive() {
      const parent = await server.parent();
      await linkParent(owner, parent);
      return visitingAs(parent);
    },
  },
  {
    who: "a revoked parent",
    refusals: notAStudent,
    async arrive() {
      const parent = await server.parent();
      const id = await linkParent(owner, parent);
      await owner.call(parentRoutes.putLink, {
        params: { id },
        body: { status: "revoked" },
      });
      return visitingAs(parent);
    },
  },
  {
    who: "a deleted account",
    refusals: signedOut,
    async arrive() {
      const student = await server.premiumStudent();
      await student.call(authRoutes.deleteAccount);
      return async () => student;
    },
  },
];

test("the table lists every route that the server has", () => {
  expect(Object.keys(accessTable).sort()).toEqual(
    server.routes.map(nameOf).sort(),
  );
});

test.each(visitors)(
  "$who gets only what the table allows, and reads or changes nothing of a student's",
  async ({ arrive, refusals, knowsOwner = false }) => {
    // Inviting a visiting parent counts against the owner's rate.
    const ownersRows = async () => ({
      ...(await rowsMentioning(server.db, owner.user.id)),
      rate_counters: [],
    });
    const before = await ownersRows();
    const { outcomes, seen } = await tryEveryRoute(await arrive(), owned);

    expect(outcomes).toEqual(expectedOutcomes(refusals));
    expect(seen).not.toContain(owned.secret);
    expect(
      seen.includes(owner.user.email) || seen.includes(owner.user.id),
    ).toBe(knowsOwner);
    expect(await ownersRows()).toEqual(before);
  },
);

test("the same calls do reach a student's things when that student makes them", async () => {
  const student = await server.premiumStudent();
  const things = await fillAccount(student, await server.parent());
  const { outcomes, seen } = await tryEveryRoute(visitingAs(student), things);
  const found = Object.entries(expectedOutcomes(notAParent)).map(
    ([name, outcome]) => [name, outcome.replace("not_found", "ok")],
  );
  expect(outcomes).toEqual(Object.fromEntries(found));
  expect(seen).toContain(things.secret);
});

test("after all that, the log holds no password, token, address or student's text", () => {
  const log = server.logs.join("");
  expect(log).toContain('"route":"/chat/messages"');
  const resetTokens = mailbox
    .messages()
    .map(({ link }) => link!.split("=")[1]!);
  for (const secret of [
    testPassword,
    owner.token,
    ...resetTokens,
    "@example.com",
    owned.secret,
    "the-visitors-own-text",
  ]) {
    expect(log).not.toContain(secret);
  }
});
