import {
  type Box,
  boxContains,
  intersectionOverUnion,
  type Point,
} from "@/shared/geometry/box";
import { blocksOf, type Writing } from "@/shared/notebook/blocks";
import {
  centreOf,
  distance,
  distanceToBox,
  leastBy,
} from "@/shared/notebook/geometry";
import { clamp, cutToPage, fromFractions } from "@/shared/notebook/page-space";
import {
  idOnPage,
  keyOnPage,
  PAGE_WIDTH,
  type QuestionMark,
} from "@/shared/notebook/records";
import type { PageReading } from "@/shared/pages/reading";
import { GROUP_SEPARATOR } from "@/shared/sync/groups";

/** A tap this near a box is meant for it. */
const TAP_REACH = 25;
/** Over a half, so that of two boxes drawn inside a found one at most one replaces it. */
const SAME_QUESTION = 0.6;
const AROUND_PIN = { w: 560, h: 420 };

export type SavedMark = QuestionMark & { id: string };

interface PageFrame {
  id: string;
  height: number;
}

export interface PageQuestion {
  /** Permanent: a pin keeps its id when it takes its box. */
  id: string;
  /** Other ids that turned out to name the same question. */
  twinIds: string[];
  number: number | null;
  /** Null for a pin that has no box. */
  box: Box | null;
  pin: Point | null;
  /** The box, or the page around the pin. */
  region: Box;
  passage: Box | null;
  /** Whether the backend found it. */
  isFound: boolean;
  isWrong: boolean;
}

/** Of the things under or just beside the point, the one most likely meant. */
export function nearestTo<Thing extends { region: Box }>(
  point: Point,
  things: readonly Thing[],
): Thing | undefined {
  const under = things.filter(({ region }) => boxContains(region, point));
  const beside = things.filter(
    ({ region }) => distanceToBox(point, region) <= TAP_REACH,
  );
  return (
    leastBy(under, ({ region }) => distance(point, centreOf(region))) ??
    leastBy(beside, ({ region }) => distanceToBox(point, region))
  );
}

export function idsOf({ id, twinIds }: PageQuestion): string[] {
  return [id, ...twinIds];
}

export function questionWithId<Question extends PageQuestion>(
  questions: readonly Question[],
  id: string | null,
): Question | undefined {
  return questions.find(
    (question) => id !== null && idsOf(question).includes(id),
  );
}

function unmarked(id: string, box: Box): PageQuestion {
  return {
    id,
    twinIds: [],
    number: null,
    box,
    pin: null,
    region: box,
    passage: null,
    isFound: false,
    isWrong: false,
  };
}

/** Ids come from the reading's order, so two devices that read a page agree on them. */
function foundQuestions(page: PageFrame, reading: PageReading): PageQuestion[] {
  return reading.questions.map(({ box, number, passage }, index) => {
    const shared = passage === null ? undefined : reading.passages[passage];
    return {
      ...unmarked(
        idOnPage(page.id, `q${index}`),
        fromFractions(box, page.height),
      ),
      number,
      isFound: true,
      passage: shared ? fromFractions(shared.box, page.height) : null,
    };
  });
}

function foundFor(
  { id, pin, box }: SavedMark,
  found: readonly PageQuestion[],
): PageQuestion | undefined {
  const named = found.find((question) => question.id === id);
  if (named) return named;
  if (pin) return nearestTo(pin, found);
  return found.find(
    ({ region }) => box && intersectionOverUnion(region, box) >= SAME_QUESTION,
  );
}

function aroundPin({ x, y }: Point, pageHeight: number): Box {
  const { w, h } = AROUND_PIN;
  const corner = {
    x: clamp(x - w / 2, 0, PAGE_WIDTH - w),
    y: clamp(y - h / 2, 0, pageHeight - h),
  };
  return cutToPage({ ...corner, w, h }, pageHeight);
}

function ownQuestion(
  { id, pin, box, state }: SavedMark,
  pageHeight: number,
): PageQuestion[] {
  const region = box ?? (pin && aroundPin(pin, pageHeight));
  if (!region || state === "removed") return [];
  return [{ ...unmarked(id, region), box, pin, isWrong: state === "wrong" }];
}

function withMarks(
  found: PageQuestion,
  marks: readonly SavedMark[],
): PageQuestion[] {
  if (marks.length === 0) return [found];
  const live = marks.filter(({ state }) => state !== "removed");
  const [first] = live;
  if (!first) return [];
  const box = live.find((mark) => mark.box)?.box ?? found.region;
  const ids = new Set([found.id, ...marks.map(({ id }) => id)]);
  return [
    {
      ...found,
      id: first.id,
      twinIds: [...ids].filter((id) => id !== first.id),
      pin: first.pin,
      box,
      region: box,
      isWrong: live.some(({ state }) => state === "wrong"),
    },
  ];
}

/**
 * A page's questions: what the backend found, as changed by the student's marks.
 * Nothing is written when a reading arrives, so it cannot race with a tap on any device.
 */
export function questionsOf(
  page: PageFrame,
  reading: PageReading | null,
  marks: readonly SavedMark[],
): PageQuestion[] {
  const found = reading ? foundQuestions(page, reading) : [];
  const removed = marks
    .filter(({ state }) => state === "removed")
    .map((mark) => foundFor(mark, found));
  const kept = found.filter((question) => !removed.includes(question));
  const claims = [...marks]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((mark) => {
      const isLivePin = mark.pin !== null && mark.state !== "removed";
      return { mark, question: foundFor(mark, isLivePin ? kept : found) };
    });
  const marksOn = (question?: PageQuestion): SavedMark[] =>
    claims
      .filter((claim) => claim.question === question)
      .map(({ mark }) => mark);

  return [
    ...found.flatMap((question) => withMarks(question, marksOn(question))),
    ...marksOn(undefined)
      .flatMap((mark) => ownQuestion(mark, page.height))
      .sort(topToBottom),
  ];
}

function topToBottom(a: PageQuestion, b: PageQuestion): number {
  return (a.pin ?? a.region).y - (b.pin ?? b.region).y;
}

const BLOCK_KEY = "block.";

export function isBlock({ id }: PageQuestion): boolean {
  return id.includes(GROUP_SEPARATOR + BLOCK_KEY);
}

/** The questions of a page of ink and typed text: the student's own boxes, and each block outside them. */
export function writtenQuestionsOf(
  page: PageFrame,
  writing: readonly Writing[],
  marks: readonly SavedMark[],
): PageQuestion[] {
  const unboxed = writing.filter(
    ({ bounds }) =>
      !marks.some(({ box }) => box && boxContains(box, centreOf(bounds))),
  );
  const blocks = blocksOf(unboxed, page.height)
    .map(({ id, bounds }) =>
      unmarked(idOnPage(page.id, BLOCK_KEY + keyOnPage(id)), bounds),
    )
    .filter((block) => !marks.some(({ id }) => id === block.id));
  return [...questionsOf(page, null, marks), ...blocks].sort(topToBottom);
}
