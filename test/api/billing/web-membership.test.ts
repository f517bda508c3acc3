import { createHmac, randomBytes } from "node:crypto";
import dayjs from "dayjs";
import { afterAll, expect, test } from "vitest";
import { sandboxStoreFeature } from "@/dev/store/handlers";
import { sandboxStoreRoutes } from "@/dev/store/routes";
import { billingRoutes } from "@/shared/billing/routes";
import { startTestServer, type Account } from "@/test/support/server";

const secret = randomBytes(32);
const server = await startTestServer(
  { MEMBERSHIP_SECRET: `whsec_${secret.toString("base64")}` },
  { extraFeatures: [sandboxStoreFeature] },
);
afterAll(server.stop);

const start = dayjs();
const day = (offset: number) => start.add(offset, "day").toISOString();
const entitlement = (account: Account) =>
  account.call(billingRoutes.entitlement);

function event(email: string, expiresInDays: number, statedOnDay = 0) {
  return {
    type: "membership.updated",
    timestamp: day(statedOnDay),
    data: { id: `order of ${email}`, email, expiresAt: day(expiresInDays) },
  };
}

/** Signed from the Standard Webhooks specification, not by the library that the server uses. */
async function send(
  content: object,
  { key = secret, sentAt = dayjs() } = {},
): Promise<number> {
  const body = JSON.stringify(content, null, 1);
  const signature = createHmac("sha256", key)
    .update(`message.${sentAt.unix()}.${body}`)
    .digest("base64");
  const headers = {
    "webhook-id": "message",
    "webhook-timestamp": String(sentAt.unix()),
    "webhook-signature": `v1,${signature}`,
  };
  return (
    await fetch(`${server.url}/webhooks/membership`, {
      method: "POST",
      headers,
      body,
    })
  ).status;
}

test("a new account has no Premium, and a signed event gives it", async () => {
  const student = await server.student();
  const { id: userId, email } = student.user;
  expect(await entitlement(student)).toEqual({
    userId,
    premium: false,
    source: null,
    expiresAt: null,
  });
  expect(await send(event(email.toUpperCase(), 30))).toBe(200);
  expect(await entitlement(student)).toEqual({
    userId,
    premium: true,
    source: "web",
    expiresAt: day(30),
  });
});

test("an event that arrives late or twice does not undo a later one", async () => {
  const student = await server.student();
  const [bought, refunded] = [
    event(student.user.email, 28, -2),
    event(student.user.email, -1, -1),
  ];
  for (const content of [bought, refunded, bought])
    expect(await send(content)).toBe(200);
  expect((await entitlement(student)).premium).toBe(false);
});

test("an unsigned, wrongly signed or stale call changes nothing", async () => {
  const student = await server.student();
  const body = event(student.user.email, 30);
  expect(
    (await student.open(billingRoutes.webMembership, { body })).status,
  ).toBe(401);
  expect(await send(body, { key: randomBytes(32) })).toBe(401);
  expect(await send(body, { sentAt: dayjs().subtract(6, "minute") })).toBe(401);
  expect((await entitlement(student)).premium).toBe(false);
});

test("an unknown address and a malformed event are told apart", async () => {
  expect(await send(event("nobody@example.com", 30))).toBe(404);
  expect(await send({ type: "membership.updated" })).toBe(400);
});

test("of a store purchase and a web membership, the longer counts", async () => {
  const student = await server.student();
  await send(event(student.user.email, 7));
  expect(await student.call(sandboxStoreRoutes.purchase)).toMatchObject({
    premium: true,
    source: "store",
  });
  await send(event(student.user.email, 90));
  expect(await entitlement(student)).toMatchObject({
    source: "web",
    expiresAt: day(90),
  });
  await send(event(student.user.email, -1));
  expect(await entitlement(student)).toMatchObject({
    premium: true,
    source: "store",
  });
});
