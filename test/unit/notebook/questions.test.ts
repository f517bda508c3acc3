import { describe, expect, it } from "vitest";
import { boxContains } from "@/shared/geometry/box";
import {
  type MarkWrite,
  removeQuestion,
  resizeQuestion,
  toggleWrong,
} from "@/shared/notebook/marking";
import {
  idsOf,
  questionsOf,
  type SavedMark,
  writtenQuestionsOf,
} from "@/shared/notebook/questions";
import { strokesOf, through, wordIcin } from "@/test/support/handwriting";
import { page, reading } from "./sample-page";

function pin(key: string, x: number, y: number): SavedMark {
  return { id: `page~${key}`, pin: { x, y }, box: null, state: "wrong" };
}

function after(marks: SavedMark[], writes: MarkWrite[]): SavedMark[] {
  return [
    ...marks.filter((mark) => !writes.some(({ id }) => id === mark.id)),
    ...writes.flatMap(({ id, fields }) => (fields ? [{ id, ...fields }] : [])),
  ];
}

const read = (marks: SavedMark[]) => questionsOf(page, reading, marks);
const wrongNumbers = (marks: SavedMark[]) =>
  read(marks)
    .filter(({ isWrong }) => isWrong)
    .map(({ number }) => number);

describe("a pin", () => {
  it("shows the page around it until there are boxes, also in a corner", () => {
    const [question] = questionsOf(page, null, [pin("a", 990, 5)]);
    expect(question).toMatchObject({
      box: null,
      isWrong: true,
      region: { x: 440, y: 0, w: 560, h: 420 },
    });
  });

  it("takes its box, number and passage, and keeps its id", () => {
    const questions = read([pin("a", 700, 600)]);
    expect(questions).toHaveLength(3);
    expect(questions[2]).toMatchObject({
      id: "page~a",
      number: 9,
      isWrong: true,
      box: { x: 550, y: 500, w: 400, h: 300 },
      passage: { x: 550, y: 100 },
    });
  });

  it("takes a box that it just missed, and stays a pin far from any", () => {
    expect(wrongNumbers([pin("a", 35, 110), pin("b", 500, 950)])).toEqual([
      7,
      null,
    ]);
  });

  it("is one question with another device's pin and a third's tap on the same box", () => {
    const marks = after(
      [pin("b", 100, 150), pin("a", 300, 350)],
      toggleWrong(read([])[0]!, []),
    );
    expect(wrongNumbers(marks)).toEqual([7]);
    expect(idsOf(read(marks)[0]!).sort()).toEqual([
      "page~a",
      "page~b",
      "page~q0",
    ]);
    expect(read([...marks].reverse())).toEqual(read(marks));
    expect(
      wrongNumbers(after(marks, toggleWrong(read(marks)[0]!, marks))),
    ).toEqual([]);
  });

  it("goes away at a second tap", () => {
    const marks = [pin("a", 100, 150)];
    expect(
      after(marks, toggleWrong(questionsOf(page, null, marks)[0]!, marks)),
    ).toEqual([]);
  });
});

describe("the student's own box", () => {
  const box = { x: 40, y: 90, w: 420, h: 330 };

  it("replaces the box that is found there later, and takes its number", () => {
    const questions = read([
      { id: "page~own", pin: null, box, state: "wrong" },
    ]);
    expect(questions).toHaveLength(3);
    expect(questions[0]).toMatchObject({ id: "page~own", number: 7, box });
  });

  it("stays the same question however far it is resized", () => {
    const small = { x: 50, y: 100, w: 100, h: 50 };
    const questions = read(after([], resizeQuestion(read([])[0]!, [], small)));
    expect(questions).toHaveLength(3);
    expect(questions[0]).toMatchObject({
      id: "page~q0",
      number: 7,
      box: small,
    });
  });

  it("can be drawn where a found box was removed, which a tap does not bring back", () => {
    const marks = after([], removeQuestion(read([])[0]!, []));
    expect(read(marks).map(({ number }) => number)).toEqual([8, 9]);
    expect(wrongNumbers([...marks, pin("a", 100, 150)])).toEqual([null]);
    expect(
      read([...marks, { id: "page~own", pin: null, box, state: "wrong" }])[0],
    ).toMatchObject({ box, isWrong: true });
  });

  it("can split a found box that holds two questions", () => {
    const halves = [100, 250].map<SavedMark>((y) => ({
      id: `page~${y}`,
      pin: null,
      box: { x: 50, y, w: 400, h: 150 },
      state: "wrong",
    }));
    expect(wrongNumbers(halves)).toHaveLength(2);
  });
});

describe("a page of ink and text", () => {
  const first = strokesOf(
    [
      ...wordIcin({ x: 50, y: 50 }, 2),
      ...wordIcin({ x: 300, y: 50 }, 2),
      ...wordIcin({ x: 50, y: 190 }, 2),
    ],
    "a",
  );
  const typed = { id: "page~typed", bounds: { x: 50, y: 600, w: 500, h: 110 } };
  const writing = [typed, ...first];

  it("has a question for each block, and none for a stray dot", () => {
    const questions = writtenQuestionsOf(
      page,
      [...writing, ...strokesOf([through([900, 900])], "z")],
      [],
    );
    expect(questions.map(({ id }) => id)).toEqual([
      "page~block.a.0",
      "page~block.typed",
    ]);
    const points = first.flatMap((stroke) => stroke.points);
    expect(
      points.every((point) => boxContains(questions[0]!.region, point)),
    ).toBe(true);
  });

  it("keeps a marked block's id and box as the student writes on", () => {
    const [block] = writtenQuestionsOf(page, writing, []);
    const marks = after([], toggleWrong(block!, []));
    const more = strokesOf(wordIcin({ x: 50, y: 340 }, 2), "b");
    const [marked] = writtenQuestionsOf(page, [...writing, ...more], marks);
    expect(marked).toEqual({ ...block, isWrong: true });
    expect(questionsOf(page, null, marks)).toEqual([marked]);
  });

  it("does not offer a removed block again", () => {
    const marks = after(
      [],
      removeQuestion(writtenQuestionsOf(page, writing, [])[0]!, []),
    );
    expect(
      writtenQuestionsOf(page, writing, marks).map(({ id }) => id),
    ).toEqual(["page~block.typed"]);
  });
});
