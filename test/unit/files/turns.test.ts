import { expect, test } from "vitest";
import { createTurns } from "@/server/files/turns";

const limits = { running: 1, waitingPerAccount: 3, waitingAccounts: 2 };

test("one student's pile does not hold up another's page", async () => {
  const takeTurn = createTurns(limits);
  const order: string[] = [];
  await Promise.all(
    ["a", "a", "a", "a", "b"].map((user) =>
      takeTurn(user, async () => order.push(user)),
    ),
  );
  expect(order).toEqual(["a", "a", "b", "a", "a"]);
});

test("a full line refuses at once, and only those who do not fit", async () => {
  const takeTurn = createTurns(limits);
  const outcomes = await Promise.all(
    [..."aaaaabc"].map((user) =>
      takeTurn(user, async () => user).catch(({ code }) => code),
    ),
  );
  expect(outcomes).toEqual([
    "a",
    "a",
    "a",
    "a",
    "files_busy",
    "b",
    "files_busy",
  ]);
});

test("a failed job gives up its turn", async () => {
  const takeTurn = createTurns(limits);
  await expect(
    takeTurn("a", () => Promise.reject(new Error("broken"))),
  ).rejects.toThrow("broken");
  expect(await takeTurn("a", async () => "next")).toBe("next");
});
