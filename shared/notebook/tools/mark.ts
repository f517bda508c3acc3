import { type Box, boxContains, type Point } from "@/shared/geometry/box";
import {
  boxAround,
  cornersOf,
  distance,
  leastBy,
} from "@/shared/notebook/geometry";
import { cutToPage } from "@/shared/notebook/page-space";
import { nearestTo, type PageQuestion } from "@/shared/notebook/questions";
import { PAGE_WIDTH } from "@/shared/notebook/records";
import {
  type Drag,
  isBeyondTap,
  type Outcome,
  type Scene,
} from "@/shared/notebook/tools/tool";

const THUMB_PIXELS = 24;
const TAB_PIXELS = { w: 36, h: 18 };
const SMALLEST_BOX_PIXELS = 14;

/** The box, grown where it is smaller than a thumb. */
export function touchTarget(box: Box, pixel: number): Box {
  const w = Math.max(box.w, 2 * THUMB_PIXELS * pixel);
  const h = Math.max(box.h, 2 * THUMB_PIXELS * pixel);
  return { x: box.x - (w - box.w) / 2, y: box.y - (h - box.h) / 2, w, h };
}

/** Where the tab with a question's number stands, on top of its box. */
function tabOf({ x, y }: Box, pixel: number): Box {
  return {
    x,
    y: y - TAB_PIXELS.h * pixel,
    w: TAB_PIXELS.w * pixel,
    h: TAB_PIXELS.h * pixel,
  };
}

function questionAt(
  { questions, pixel }: Scene,
  at: Point,
): PageQuestion | undefined {
  const boxed = questions.filter(({ box }) => box);
  return (
    questions.find(
      ({ box, pin }) =>
        !box && pin && distance(pin, at) <= THUMB_PIXELS * pixel,
    ) ??
    boxed.find(
      ({ number, region }) =>
        number !== null && boxContains(tabOf(region, pixel), at),
    ) ??
    nearestTo(at, boxed) ??
    boxed.find(({ region }) => boxContains(touchTarget(region, pixel), at))
  );
}

function tapAt(scene: Scene, at: Point): Outcome | null {
  const question = questionAt(scene, at);
  if (question) return { type: "toggle", question };
  return boxContains({ x: 0, y: 0, w: PAGE_WIDTH, h: scene.height }, at)
    ? { type: "pin", at }
    : null;
}

interface Grip {
  question: PageQuestion | null;
  corner: Point;
  opposite: Point;
}

/** A corner of the active box, or else the first corner of a new one. */
function gripAt({ activeQuestion, pixel }: Scene, at: Point): Grip {
  const corners = activeQuestion ? cornersOf(activeQuestion.region) : [];
  const corner = leastBy(corners, (point) => distance(point, at));
  const opposite =
    corner && leastBy(corners, (point) => -distance(point, corner));
  return activeQuestion &&
    corner &&
    opposite &&
    distance(corner, at) <= THUMB_PIXELS * pixel
    ? { question: activeQuestion, corner, opposite }
    : { question: null, corner: at, opposite: at };
}

/** A tap marks a question or drops a pin; a drag resizes the active box or draws a new one. */
export function pressMark(scene: Scene, at: Point): Drag {
  const { question, corner, opposite } = gripAt(scene, at);
  let dragged: Point | null = null;

  const drawn = (): {
    type: "box";
    box: Box;
    question: PageQuestion | null;
  } | null => {
    if (!dragged) return null;
    const moved = {
      x: corner.x + dragged.x - at.x,
      y: corner.y + dragged.y - at.y,
    };
    return {
      type: "box",
      question,
      box: cutToPage(boxAround([moved, opposite]), scene.height),
    };
  };
  return {
    move(to) {
      if (dragged || isBeyondTap(at, to, scene.pixel)) dragged = to;
    },
    draft: drawn,
    finish() {
      const outcome = drawn();
      if (
        outcome &&
        Math.min(outcome.box.w, outcome.box.h) >=
          SMALLEST_BOX_PIXELS * scene.pixel
      )
        return outcome;
      // A hurried tap slides a little.
      return distance(at, dragged ?? at) <= THUMB_PIXELS * scene.pixel
        ? tapAt(scene, at)
        : null;
    },
  };
}
