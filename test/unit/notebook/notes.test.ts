import { expect, it } from "vitest";
import { isNoteAbout, placeNotes } from "@/shared/notebook/notes";
import { questionsOf } from "@/shared/notebook/questions";
import { page, reading } from "./sample-page";

const questions = questionsOf(page, reading, []);
const sheet = { page, questions, notes: [] };

function texts(...numbers: (number | null)[]) {
  return numbers.map((questionNumber, at) => ({
    text: `note ${at}`,
    questionNumber,
  }));
}

function placedBeside(...numbers: (number | null)[]) {
  return placeNotes([sheet], texts(...numbers)).map(
    (note) => questions.find(({ region }) => isNoteAbout(note, region))?.number,
  );
}

it("puts each note beside the question with its printed number", () => {
  expect(placedBeside(9, 7)).toEqual([9, 7]);
});

it("goes in order when the mentor numbered the page's questions afresh", () => {
  expect(placedBeside(1, 2, 3)).toEqual([7, 8, 9]);
});

it("ties a note to no question rather than guess", () => {
  expect(placedBeside(8, null)).toEqual([8, undefined]);
});

it("finds the question on a later page of a PDF", () => {
  const cover = {
    page: { id: "cover", height: 1000 },
    questions: [],
    notes: [],
  };
  expect(placeNotes([cover, sheet], texts(8))).toMatchObject([
    { pageId: "page" },
  ]);
});

it("gives forty loose notes each a place of its own on the page", () => {
  const notes = placeNotes(
    [{ ...sheet, questions: [] }],
    texts(...Array<null>(40).fill(null)),
  );
  expect(new Set(notes.map(({ x, y }) => `${x} ${y}`)).size).toBe(40);
  expect(Math.max(...notes.flatMap(({ x, y }) => [x, y]))).toBeLessThan(900);
});

it("adds nothing when the same answer is split twice", () => {
  const notes = placeNotes([sheet], texts(7, 8));
  expect(placeNotes([{ ...sheet, notes }], texts(7, 8))).toEqual([]);
});
