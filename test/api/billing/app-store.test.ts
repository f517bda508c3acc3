import { randomUUID } from "node:crypto";
import { join } from "node:path";
import dayjs from "dayjs";
import { afterAll, expect, test } from "vitest";
import { authRoutes } from "@/shared/auth/routes";
import { billingRoutes } from "@/shared/billing/routes";
import { createAppleSigner } from "@/test/api/billing/apple-signer";
import { scratchFolder } from "@/test/support/scratch-folder";
import { startTestServer, type Account } from "@/test/support/server";

const apple = await createAppleSigner();
const server = await startTestServer({
  STORE_PRODUCT: "premium",
  STORE_TESTERS: "review@example.com",
  APPLE_APP_ID: "42",
  APPLE_ROOT_CERTS: join(
    scratchFolder({ "root.cer": apple.rootCertificate }),
    "root.cer",
  ),
  APPLE_REVOCATION_CHECKS: "off",
});
afterAll(server.stop);

const start = dayjs();
const day = (offset: number) => start.add(offset, "day").valueOf();
const premiumUntil = (offset: number) => ({
  premium: true,
  source: "store",
  expiresAt: new Date(day(offset)).toISOString(),
});
const app = { bundleId: "app.sorudas", environment: "Production" };

function transaction(buyer: Account, changes = {}) {
  return {
    ...app,
    transactionId: randomUUID(),
    productId: "premium",
    appAccountToken: buyer.user.id,
    purchaseDate: day(-1),
    expiresDate: day(29),
    ...changes,
  };
}
type Transaction = ReturnType<typeof transaction> & { revocationDate?: number };

async function claim(account: Account, bought: Transaction, signer = apple) {
  return account.call(billingRoutes.claimPurchase, {
    body: { store: "apple", proof: await signer.sign(bought) },
  });
}

async function notification(
  notificationType: string,
  about: Transaction,
  { renewal = {}, signedDate = Date.now(), signer = apple } = {},
) {
  const data = {
    ...app,
    appAppleId: 42,
    signedTransactionInfo: await signer.sign(about),
    signedRenewalInfo: await signer.sign({ ...app, ...renewal }),
  };
  const signedPayload = await signer.sign({
    notificationType,
    signedDate,
    data,
  });
  return server.anyone.call(billingRoutes.appleNotification, {
    body: { signedPayload },
  });
}

const entitlement = (account: Account) =>
  account.call(billingRoutes.entitlement);

test("a signed purchase gives Premium until it expires, and a renewal extends it", async () => {
  const student = await server.student();
  expect(await claim(student, transaction(student))).toMatchObject(
    premiumUntil(29),
  );
  await notification(
    "DID_RENEW",
    transaction(student, { expiresDate: day(59) }),
  );
  expect(await entitlement(student)).toMatchObject(premiumUntil(59));
});

test("an expired purchase gives nothing but its grace period, which a restore does not cut short", async () => {
  const student = await server.student();
  const lapsed = transaction(student, {
    purchaseDate: day(-31),
    expiresDate: day(-1),
  });
  expect((await claim(student, lapsed)).premium).toBe(false);
  await notification("DID_FAIL_TO_RENEW", lapsed, {
    renewal: { gracePeriodExpiresDate: day(15) },
  });
  expect(await claim(student, lapsed)).toMatchObject(premiumUntil(15));
});

test("a refund ends Premium, and older signed copies do not bring it back", async () => {
  const student = await server.student();
  const bought = transaction(student);
  await claim(student, bought);
  await notification("REFUND", { ...bought, revocationDate: day(0) });
  await notification("SUBSCRIBED", bought, { signedDate: day(-1) });
  expect((await claim(student, bought)).premium).toBe(false);
});

test("refunding last month leaves this month", async () => {
  const student = await server.student();
  await claim(student, transaction(student));
  await notification(
    "REFUND",
    transaction(student, {
      purchaseDate: day(-31),
      expiresDate: day(-1),
      revocationDate: day(0),
    }),
  );
  expect(await entitlement(student)).toMatchObject(premiumUntil(29));
});

test("a purchase serves its buyer, and after that account's deletion one other", async () => {
  const [buyer, second, third] = [
    await server.student(),
    await server.student(),
    await server.student(),
  ];
  const bought = transaction(buyer);
  await expect(claim(second, bought)).rejects.toMatchObject({
    status: 409,
    code: "purchase_taken",
  });
  await buyer.call(authRoutes.deleteAccount);
  expect(await claim(second, bought)).toMatchObject(premiumUntil(29));
  await expect(claim(third, bought)).rejects.toMatchObject({
    code: "purchase_taken",
  });
});

test.each([
  { bundleId: "another.app" },
  { productId: "another product" },
  { environment: "Sandbox" },
  { environment: "Xcode" },
  { environment: "LocalTesting" },
])("a purchase with %o is refused", async (changes) => {
  const student = await server.student();
  await expect(
    claim(student, transaction(student, changes)),
  ).rejects.toMatchObject({ status: 400, code: "purchase_invalid" });
  expect((await entitlement(student)).premium).toBe(false);
});

test("anything signed under another root is refused", async () => {
  const [student, signer] = [await server.student(), await createAppleSigner()];
  await expect(
    claim(student, transaction(student), signer),
  ).rejects.toMatchObject({ code: "purchase_invalid" });
  await expect(
    notification("SUBSCRIBED", transaction(student), { signer }),
  ).rejects.toMatchObject({ code: "purchase_invalid" });
  expect((await entitlement(student)).premium).toBe(false);
});

test("an account named in STORE_TESTERS can buy in Apple's sandbox, as App Review does", async () => {
  const reviewer = await server.signUp("student", "review@example.com");
  expect(
    await claim(reviewer, transaction(reviewer, { environment: "Sandbox" })),
  ).toMatchObject(premiumUntil(29));
});

test("a store that the settings do not name is refused", async () => {
  const student = await server.student();
  await expect(
    student.call(billingRoutes.claimPurchase, {
      body: { store: "google", proof: "token" },
    }),
  ).rejects.toMatchObject({ code: "store_unavailable" });
});
