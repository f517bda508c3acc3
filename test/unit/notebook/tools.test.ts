import { describe, expect, it } from "vitest";
import type { Point } from "@/shared/geometry/box";
import { questionsOf } from "@/shared/notebook/questions";
import { PAGE_WIDTH } from "@/shared/notebook/records";
import {
  type SavedTextBox,
  textBounds,
  textInPlaceOf,
  textLines,
} from "@/shared/notebook/text-layout";
import type { Scene } from "@/shared/notebook/tools/tool";
import { type ToolName, tools } from "@/shared/notebook/tools/tools";
import {
  circle,
  strokesOf,
  through,
  wordIcin,
} from "@/test/support/handwriting";
import { page, reading } from "./sample-page";

const questions = questionsOf(page, reading, []);

function outcomeOf(
  tool: ToolName,
  [first, ...rest]: Point[],
  scene: Partial<Scene> = {},
) {
  const drag = tools[tool](
    {
      height: 1000,
      pixel: 2.5,
      color: "black",
      strokes: [],
      textBoxes: [],
      questions,
      activeQuestion: undefined,
      ...scene,
    },
    first!,
  );
  for (const point of rest) drag.move(point);
  return drag.finish();
}

describe("the pen", () => {
  it("makes a dot of a tap", () => {
    expect(outcomeOf("pen", through([5, 5], [5, 5]))).toMatchObject({
      line: { points: through([5, 5]) },
    });
  });

  it("drops jitter, but ends where it lifted", () => {
    expect(
      outcomeOf("pen", through([0, 0], [1, 0], [20, 0], [21, 0])),
    ).toMatchObject({
      line: { points: through([0, 0], [20, 0], [21, 0]) },
    });
  });
});

describe("the eraser", () => {
  const strokes = strokesOf([
    through([500, 0], [500, 900]),
    through([300, 410]),
    circle({ x: 200, y: 750 }, 150),
  ]);

  it("takes a line and a dot that it flew over between two events", () => {
    expect(
      outcomeOf("eraser", through([100, 400], [900, 400]), { strokes }),
    ).toMatchObject({
      strokeIds: new Set(["s.0", "s.1"]),
    });
  });

  it("leaves a circle when it rubs only inside it", () => {
    expect(
      outcomeOf("eraser", through([180, 750], [220, 750]), { strokes }),
    ).toBeNull();
  });
});

describe("the lasso", () => {
  const word = strokesOf(wordIcin({ x: 250, y: 270 }));
  const strokes = [
    ...word,
    ...strokesOf(
      [through([0, 300], [300, 300], [600, 300], [900, 300])],
      "rule",
    ),
  ];
  const loop = circle({ x: 300, y: 300 }, 90);

  it.each([
    ["closed", loop],
    ["left open", loop.slice(0, 21)],
    ["drawn twice round", [...loop, ...loop]],
  ])(
    "selects the word with its dots, and not a line through it, when %s",
    (_, points) => {
      expect(outcomeOf("lasso", points, { strokes })).toEqual({
        type: "select",
        strokes: word,
      });
    },
  );
});

describe("Mark wrong", () => {
  it("takes a tap that slides a little for a tap", () => {
    expect(outcomeOf("mark", through([200, 600], [240, 610]))).toMatchObject({
      type: "toggle",
      question: { number: 8 },
    });
  });

  it("gives a one-line question a target the size of a thumb", () => {
    const box = { x: 100, y: 495, w: 300, h: 10 };
    const short = questionsOf(page, null, [
      { id: "page~a", pin: null, box, state: "plain" },
    ]);
    expect(
      outcomeOf("mark", through([200, 555]), { questions: short })?.type,
    ).toBe("toggle");
  });

  it("takes a tap on a question's number for that question", () => {
    expect(outcomeOf("mark", through([90, 460]))).toMatchObject({
      type: "toggle",
      question: { number: 8 },
    });
  });

  it("pins where there is no box, but not beside the page", () => {
    expect(outcomeOf("mark", through([500, 950]))).toEqual({
      type: "pin",
      at: { x: 500, y: 950 },
    });
    expect(outcomeOf("mark", through([-80, 950]))).toBeNull();
  });

  it("pins the next question too while the first is only a pin", () => {
    const pinned = questionsOf(page, null, [
      { id: "page~a", pin: { x: 200, y: 200 }, box: null, state: "wrong" },
    ]);
    expect(
      outcomeOf("mark", through([200, 330]), { questions: pinned })?.type,
    ).toBe("pin");
    expect(
      outcomeOf("mark", through([210, 215]), { questions: pinned })?.type,
    ).toBe("toggle");
  });

  it("draws a box in any direction, cut to the page", () => {
    expect(outcomeOf("mark", through([1100, 950], [700, 850]))).toEqual({
      type: "box",
      question: null,
      box: { x: 700, y: 850, w: 300, h: 100 },
    });
  });

  it("resizes the active box by a corner", () => {
    expect(
      outcomeOf("mark", through([460, 410], [480, 470]), {
        activeQuestion: questions[0],
      }),
    ).toEqual({
      type: "box",
      question: questions[0],
      box: { x: 50, y: 100, w: 420, h: 360 },
    });
  });
});

describe("a text box", () => {
  const textBox: SavedTextBox = {
    id: "page~t",
    text: "için",
    font: "print",
    fontSize: 40,
    x: 100,
    y: 100,
  };

  it("opens at a tap, and cannot be dragged off the page", () => {
    const scene = { textBoxes: [textBox] };
    expect(outcomeOf("text", through([110, 120]), scene)).toEqual({
      type: "editText",
      textBox,
    });
    expect(outcomeOf("text", through([110, 120], [-500, 320]), scene)).toEqual({
      type: "moveText",
      textBox: { ...textBox, x: 0, y: 300 },
    });
  });

  it("wraps at the page's edge and loses no letter", () => {
    const long = {
      ...textBox,
      x: 600,
      text: `Çekoslovakyalılaştıramadıklarımızdan ${"ağaç ".repeat(20)}\nson`,
    };
    const { x, w } = textBounds(long);
    expect(x + w).toBeLessThanOrEqual(PAGE_WIDTH + 1);
    expect(textLines(long).join("").replace(/\s/g, "")).toBe(
      long.text.replace(/\s/g, ""),
    );
    expect(textLines(long).at(-1)).toBe("son");
  });

  it("lines a converted word up with the one before it", () => {
    const next = textInPlaceOf(
      { x: 260, y: 92, w: 150, h: 75 },
      "geldi",
      "hand",
      [textBox],
    );
    expect(next).toEqual({
      text: "geldi",
      font: "hand",
      fontSize: 40,
      x: 260,
      y: 100,
    });
  });
});
