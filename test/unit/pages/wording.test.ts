import fc from "fast-check";
import { expect, test } from "vitest";
import { mendNumbers } from "@/server/pages/layout/numbering";
import {
  isNumberedAside,
  numberLabel,
  optionLabel,
  passageHeading,
} from "@/server/pages/text/wording";

test.each(["12.", "12)", "12. Bir", "12.Bir", "12-", "Soru 12", "SORU-12:"])(
  "%j is question 12",
  (text) => {
    expect(numberLabel(text)).toEqual({ value: 12, certainty: 1 });
  },
);

test.each(["1.250", "3,5", "1932,", "2x", "0.", "Buna"])(
  "%j is no question's number",
  (text) => {
    expect(numberLabel(text)).toBeNull();
  },
);

test.each([
  ["A) 12", 0, "A)"],
  ["(D)", 3, "A)"],
  ["b)", 1, "a)"],
  ["E.", 4, "A."],
  ["8)", 1, "blurred"],
  ["cCc)", 2, "blurred"],
])("%j is option %i", (text, letter, style) => {
  expect(optionLabel(text)).toEqual({ letter, style });
});

test("instructions and headings are numbered, but are no questions", () => {
  expect(
    ["1. Bu testte 40 soru vardır.", "2.Cevaplarınızı", "8. SINIF"].every(
      isNumberedAside,
    ),
  ).toBe(true);
  expect(
    ["8. Sınıftaki öğrencilerin", "3. Testere ile"].some(isNumberedAside),
  ).toBe(false);
});

test.each([
  ["17. - 21. sorularda, aşağıdaki parçada", [17, 21]],
  ["5, 6, 7 ve 8. soruları aşağıdaki", [5, 8]],
  ["Answer questions 3-4", [3, 4]],
  ["S1. - 54. soruları aşağıdaki", null],
])("%j announces a passage", (text, range) => {
  expect(passageHeading(text)).toEqual({ range });
});

test("whatever is read, labels stay within their range", () => {
  const piece = fc.oneof(
    fc.constantFrom("Soru", "soruları", ".", ")", "(", " ", "-", "A", "İ", "S"),
    fc.nat(9999).map(String),
    fc.string({ unit: "binary", maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
      const text = pieces.join("");
      const value = numberLabel(text)?.value ?? 1;
      const [first, last] = passageHeading(text)?.range ?? [1, 2];
      expect(Number.isInteger(value) && value >= 1 && value <= 999).toBe(true);
      expect([0, 1, 2, 3, 4]).toContain(optionLabel(text)?.letter ?? 0);
      expect(last > first && last - first < 10).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

/** "?" could not be read, and "81~" was read without confidence. */
function mend(read: string): (number | null)[] {
  return mendNumbers(
    read.split(" ").map((word) => ({
      value: parseInt(word) || null,
      isClear: /^\d+$/.test(word),
    })),
  );
}

test.each([
  ["? 5 ? 7", [4, 5, 6, 7]],
  ["50 81~", [50, 51]],
  ["11 2 3 4", [1, 2, 3, 4]],
  ["57 53 59", [57, 58, 59]],
  ["27 29", [27, 29]],
  ["38 39 40 1 2", [38, 39, 40, 1, 2]],
  ["? ?", [null, null]],
])("the numbers %j are %j", (read, numbers) => {
  expect(mend(read)).toEqual(numbers);
});
