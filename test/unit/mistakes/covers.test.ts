import { expect, test } from "vitest";
import { coversAt, coversFor, stackPictures } from "@/shared/mistakes/covers";

const passage = {
  sheet: "page",
  fileId: "a",
  aspect: 4,
  box: { x: 0, y: 0, w: 1, h: 0.25 },
};
const question = {
  sheet: "page",
  fileId: "b",
  aspect: 2,
  box: { x: 0.5, y: 0.5, w: 0.5, h: 0.25 },
};
const stack = stackPictures([passage, question]);

test("a cover lands on the picture under it, in its sheet's measure", () => {
  expect(coversFor(stack, { x: 500, y: 500, w: 900, h: 125 })).toEqual([
    { sheet: "page", box: { x: 0.75, y: 0.625, w: 0.25, h: 0.0625 } },
  ]);
});

test("a cover stays on its pencil mark when the question's box grows", () => {
  const covers = coversFor(stack, { x: 500, y: 500, w: 100, h: 100 });
  const grown = stackPictures([
    { ...question, box: { x: 0, y: 0.5, w: 1, h: 0.5 } },
  ]);
  expect(coversAt(stack, covers, { x: 550, y: 550 })).toEqual(covers);
  expect(coversAt(grown, covers, { x: 775, y: 150 })).toEqual(covers);
  expect(coversAt(grown, covers, { x: 550, y: 300 })).toEqual([]);
});
