import { expect, test } from "vitest";
import { searchTopics } from "@/shared/syllabus/search";
import { trackOf } from "@/shared/syllabus/syllabus";

const found = (query: string) =>
  searchTopics(trackOf({ examType: "YKS" }).subjects, query).flatMap(
    ({ topics }) => topics.map(({ name }) => name),
  );

test.each([
  ["integral", "İntegral"],
  ["INTEGRAL", "İntegral"],
  ["isik", "Aynalar"],
  ["Işık", "Aydınlanma"],
  ["obeb", "EBOB"],
  ["bagisiklik", "Bağışıklık"],
  [" ısı  ve sıcak ", "Isı"],
  ["iklim", "İklim"],
  ["fizik vektor", "Vektörler"],
])("%j finds %s", (query, word) => {
  expect(found(query)).toContainEqual(expect.stringContaining(word));
  expect(found(query).length).toBeLessThan(10);
});

test("a word in no topic finds nothing", () => {
  expect(found(".*")).toEqual([]);
});
