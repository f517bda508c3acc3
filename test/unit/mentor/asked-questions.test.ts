import { expect, test, vi } from "vitest";
import { findAsked, numbersAskedIn } from "@/lib/mentor/asked-questions";
import { type Attachment, NO_ANSWER, type Turn } from "@/lib/mentor/turns";
import { WHOLE } from "@/shared/mistakes/picture";
import { offline } from "@/test/support/device";

const pdf: Attachment = { fileId: "f", type: "pdf", pages: 3, pick: null };
const photo: Attachment = { ...pdf, type: "image", pages: 1 };

function turn(text: string, attachment: Attachment | null, answer = ""): Turn {
  return {
    id: "t",
    text,
    attachment,
    intent: null,
    answer: { ...NO_ANSWER, text: answer },
  };
}

/** The third page starts a new test. */
async function booklet(page: number) {
  const numbers = page === 2 ? [3, 4] : [1, 2];
  return numbers.map((number) => ({ page, number, box: WHOLE }));
}

test.each([
  [turn("8. soruyu anlamadım", pdf), [8]],
  [turn("page 3 question 14", pdf), [14]],
  [turn("2 ve 5. sorular", pdf, "## Soru 2\nx\n## Soru 5\ny"), [2, 5]],
  [turn("Peki SORU 4?", null), [4]],
  [turn("Bunlar nasıl çözülür?", pdf), []],
  [turn("Bana test hazırla", null, "## Soru 1\nx"), []],
  [turn(`Soru 4: ${"Bir sayının 3 katı ".repeat(9)}`, null), []],
])("the numbers asked in $0.text are $1", (asked, numbers) => {
  expect(numbersAskedIn(asked)).toEqual(numbers);
});

test("pages are read only until every question is found", async () => {
  const read = vi.fn(booklet);
  expect(await findAsked(turn("", pdf), pdf, [2, 3], read)).toMatchObject([
    { page: 1, number: 2 },
    { page: 2, number: 3 },
  ]);
  expect(read).toHaveBeenCalledTimes(2);
});

test("a number printed twice is taken from the page that the student names", async () => {
  expect(
    await findAsked(turn("3. sayfa 2. soru", pdf), pdf, [2], booklet),
  ).toMatchObject([{ page: 3, number: 2 }]);
});

test("offline, a photo's question is the whole photo", async () => {
  expect(await findAsked(turn("", photo), photo, [7], offline)).toEqual([
    { page: 1, number: 7, box: WHOLE },
  ]);
});
