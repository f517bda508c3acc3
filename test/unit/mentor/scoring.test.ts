import { expect, test } from "vitest";
import { letterIn, passes } from "@/bench/mentor/scoring";

test.each([
  ["Cevap A olamaz.\n**Cevap:** C) 12", "C"],
  ["Cevap: $\\boxed{D}$", "D"],
  ["B) 14", "B"],
  ["Cevap: Bu soru eksik.", null],
  ["A) 1\nB) 2\nC) 3", null],
])("the benchmark reads %j as %s", (reply, letter) => {
  expect(letterIn(reply)).toBe(letter);
});

test("the benchmark matches Turkish capitals, and numbers only whole", () => {
  const checks = { mustContainOneOf: ["ilk hız"], mustNotContain: ["12"] };
  expect(passes("**İLK  HIZ** 120", checks)).toBe(true);
  expect(passes("İlk hız $12$", checks)).toBe(false);
  expect(passes("Bilmiyorum", checks)).toBe(false);
});
