import { randomUUID } from "node:crypto";
import { join } from "node:path";
import dayjs from "dayjs";
import { afterAll, expect, test } from "vitest";
import { entitlementOf } from "@/server/billing/memberships";
import { billingRoutes } from "@/shared/billing/routes";
import { startPlayServer } from "@/test/api/billing/play-server";
import { scratchFolder } from "@/test/support/scratch-folder";
import { startTestServer, type Account } from "@/test/support/server";

const play = await startPlayServer();
const server = await startTestServer({
  STORE_PRODUCT: "premium",
  GOOGLE_PLAY_URL: play.url,
  GOOGLE_SERVICE_ACCOUNT: join(
    scratchFolder({ "key.json": JSON.stringify(play.serviceAccount) }),
    "key.json",
  ),
});
afterAll(() => server.stop().finally(play.close));

const start = dayjs();
const hour = (offset: number) => start.add(offset, "hour").toDate();
const standing = (
  state: string,
  expiresInHours: number,
  productId = "premium",
) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [{ productId, expiryTime: hour(expiresInHours) }],
});

function sell(buyer: Account, changes = {}): string {
  const token = randomUUID();
  play.subscriptions.set(token, {
    ...standing("ACTIVE", 720),
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.user.id },
    ...changes,
  });
  return token;
}

const change = (token: string, changes: object) =>
  Object.assign(play.subscriptions.get(token)!, changes);
const claim = (account: Account, proof: string) =>
  account.call(billingRoutes.claimPurchase, {
    body: { store: "google", proof },
  });
const isAcknowledged = (token: string) =>
  play.subscriptions.get(token)!.acknowledgementState ===
  "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";

async function hasPremiumAfter(
  hours: number,
  { user }: Account,
): Promise<boolean> {
  await server.sweep(hour(hours));
  return (await entitlementOf(server.db, user.id, hour(hours))).premium;
}

test.each([
  ["ACTIVE", true],
  ["IN_GRACE_PERIOD", true],
  ["CANCELED", true],
  ["PENDING", false],
  ["ON_HOLD", false],
  ["PAUSED", false],
  ["EXPIRED", false],
])(
  "a purchase that is %s gives Premium and is acknowledged: %s",
  async (state, isPaid) => {
    const student = await server.student();
    const token = sell(student, standing(state, 720));
    expect(await claim(student, token)).toMatchObject({
      premium: isPaid,
      source: "store",
    });
    expect(isAcknowledged(token)).toBe(isPaid);
  },
);

test("a renewal is picked up at the expiry", async () => {
  const student = await server.student();
  const token = sell(student, standing("ACTIVE", 2));
  await claim(student, token);
  change(token, standing("ACTIVE", 722));
  expect(await hasPremiumAfter(2, student)).toBe(true);
});

test("a renewal that Google records a little late does not cost a day of Premium", async () => {
  const student = await server.student();
  const token = sell(student, standing("ACTIVE", 3));
  await claim(student, token);
  await server.sweep(hour(3));
  change(token, standing("ACTIVE", 723));
  expect(await hasPremiumAfter(3.1, student)).toBe(true);
});

test("a refund ends Premium within a day", async () => {
  const student = await server.student();
  const token = sell(student);
  await claim(student, token);
  change(token, standing("EXPIRED", 1));
  expect(await hasPremiumAfter(25, student)).toBe(false);
});

test("while Google is down a purchase fails, Premium stays, and the check is tried again", async () => {
  const student = await server.student();
  const token = sell(student);
  await claim(student, token);
  play.subscriptions.delete(token);

  play.state.isDown = true;
  await expect(claim(student, sell(student))).rejects.toMatchObject({
    status: 503,
    code: "store_failed",
  });
  expect(await hasPremiumAfter(25, student)).toBe(true);
  play.state.isDown = false;
  expect(await hasPremiumAfter(26, student)).toBe(false);
});

test("a purchase serves one account, and one that replaces it ends it", async () => {
  const [first, second] = [await server.student(), await server.student()];
  const token = sell(first);
  await claim(first, token);
  await expect(claim(second, token)).rejects.toMatchObject({
    code: "purchase_taken",
  });
  expect(
    (await claim(second, sell(second, { linkedPurchaseToken: token }))).premium,
  ).toBe(true);
  expect((await first.call(billingRoutes.entitlement)).premium).toBe(false);
});

test("an unknown token, another product and a test purchase are refused", async () => {
  const student = await server.student();
  for (const token of [
    "unknown",
    sell(student, standing("ACTIVE", 720, "stickers")),
    sell(student, { testPurchase: {} }),
  ]) {
    await expect(claim(student, token)).rejects.toMatchObject({
      status: 400,
      code: "purchase_invalid",
    });
  }
  expect((await student.call(billingRoutes.entitlement)).premium).toBe(false);
});

test("two servers ask about each purchase once between them", async ({
  onTestFinished,
}) => {
  const twin = await server.startTwin();
  onTestFinished(twin.stop);
  const student = await server.student();
  const tokens = Array.from({ length: 25 }, () => sell(student)).sort();
  for (const token of tokens) await claim(student, token);

  play.state.reads = [];
  await Promise.all([server.sweep(hour(30)), twin.sweep(hour(30))]);
  expect(
    play.state.reads.filter((token) => tokens.includes(token)).sort(),
  ).toEqual(tokens);
});
