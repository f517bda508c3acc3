import { expect, test } from "vitest";
import { searchFor } from "@/shared/text/search";

test.each([
  ["integral", "İntegral"],
  ["isik", "Işık"],
  ["ışık", "Işık"],
  ["iklim", "İklim"],
  ["  SAYILAR   uslu ", "Üslü Sayılar"],
  ["türkiye’de", "Türkiye'de Nüfus"],
  ["", "Türev"],
])("searching for %j finds %j", (query, text) => {
  expect(searchFor(query)(text)).toBe(true);
});

test("every word of the query must be present", () => {
  expect(searchFor("köklü sayılar")("Üslü Sayılar")).toBe(false);
});
