import { beforeEach, expect, jest, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { sessionStore } from "@/lib/session/session";
import { storeBilling } from "@/modules/store-billing";

jest.mock("@/modules/store-billing", () => {
  const calls = [
    "price",
    "purchase",
    "proofs",
    "manageUrl",
    "finish",
    "sync",
    "addListener",
  ];
  return {
    storeBilling: Object.fromEntries(calls.map((name) => [name, jest.fn()])),
  };
});
jest.mock("@/lib/network/connection", () => ({ isOnline: () => true }));

process.env.EXPO_PUBLIC_STORE_PRODUCT = "premium";
const { subscriptionService: service } = jest.requireActual<
  typeof import("@/lib/billing/subscription-service")
>("@/lib/billing/subscription-service");

const store = jest.mocked(
  storeBilling as Required<NonNullable<typeof storeBilling>>,
);
const announceChange = store.addListener.mock.calls[0]![1];
const user = {
  id: "student",
  email: "a@example.com",
  role: "student",
  createdAt: "",
} as const;
let backend: { claims: unknown[]; refusal?: string; isReachable: boolean };

async function answer(url: unknown, init?: RequestInit) {
  if (!backend.isReachable) throw new TypeError("Network request failed");
  if (url === "/purchases") {
    if (backend.refusal)
      return Response.json(
        { error: { code: backend.refusal } },
        { status: 409 },
      );
    backend.claims.push(JSON.parse(String(init?.body)));
  }
  return Response.json({ userId: user.id, premium: backend.claims.length > 0 });
}

beforeEach(() => {
  jest.clearAllMocks();
  backend = { claims: [], isReachable: true };
  globalThis.fetch = answer;
  store.purchase.mockResolvedValue("purchased");
  store.proofs.mockResolvedValue(["proof"]);
  store.sync.mockResolvedValue();
});

test("the offer is the store's own price, or none if it does not sell Premium", async () => {
  store.price.mockResolvedValueOnce("₺149,99").mockResolvedValueOnce(null);
  expect([await service.getOffer(), await service.getOffer()]).toEqual([
    { price: "₺149,99" },
    null,
  ]);
});

test("a purchase names the account, and is finished once the backend has verified it", async () => {
  expect((await service.buy()).premium).toBe(true);
  expect(store.purchase).toHaveBeenCalledWith("premium", user.id);
  expect(backend.claims).toEqual([
    { store: Platform.OS === "ios" ? "apple" : "google", proof: "proof" },
  ]);
  expect(store.finish).toHaveBeenCalled();
});

test("a purchase that the backend refuses is not finished", async () => {
  backend.refusal = "purchase_taken";
  await expect(service.buy()).rejects.toMatchObject({ code: "purchase_taken" });
  expect(store.finish).not.toHaveBeenCalled();
  expect((await service.getEntitlement()).premium).toBe(false);
});

test("a cancelled, pending or failed purchase changes nothing", async () => {
  store.purchase
    .mockResolvedValueOnce("cancelled")
    .mockResolvedValueOnce("pending")
    .mockRejectedValueOnce(new Error("declined"));
  expect((await service.buy()).premium).toBe(false);
  await expect(service.buy()).rejects.toMatchObject({
    code: "purchase_pending",
  });
  await expect(service.buy()).rejects.toMatchObject({ code: "store_failed" });
  expect(backend.claims).toEqual([]);
});

test("nobody is charged while the backend is out of reach", async () => {
  backend.isReachable = false;
  await expect(service.buy()).rejects.toMatchObject({ code: "offline" });
  expect(store.purchase).not.toHaveBeenCalled();
});

test("restoring finds an earlier purchase, or nothing", async () => {
  store.proofs.mockResolvedValueOnce([]);
  expect((await service.restore()).premium).toBe(false);
  expect((await service.restore()).premium).toBe(true);
  expect(store.sync).toHaveBeenCalledTimes(2);
});

test("a purchase that a parent approves later opens Premium by itself", async () => {
  sessionStore.setState({ account: { token: "token", user } });
  announceChange();
  await waitFor(
    () =>
      expect(sessionStore.getState().account?.entitlement?.premium).toBe(true),
    { timeout: 20_000 },
  );
});
