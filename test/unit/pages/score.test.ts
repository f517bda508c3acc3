import { expect, test } from "vitest";
import { scorePage, sumScores } from "@/bench/pages/score";

const box = (number: number, y: number, h = 10) => ({
  number,
  x: 0,
  y,
  w: 10,
  h,
});

test("a label takes one box, a loose box is false, and a box on a cut-off question is neither", () => {
  const page = {
    file: "",
    kind: "",
    questions: [box(1, 0), box(2, 20), box(3, 40)],
    ignore: [box(4, 60)],
  };
  const found = [
    box(1, 0),
    box(1, 0, 9),
    box(7, 20, 7.5),
    box(3, 40, 7),
    box(4, 62),
  ];
  expect(sumScores([scorePage(page, found)])).toEqual({
    pages: 1,
    labelled: 3,
    predicted: 4,
    matched: 2,
    numbered: 1,
    f1: 0.571,
  });
});
