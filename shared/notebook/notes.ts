import { type Box, overlapArea, type Point } from "@/shared/geometry/box";
import { clamp } from "@/shared/notebook/page-space";
import type { PageQuestion } from "@/shared/notebook/questions";
import {
  MAX_NOTE_LENGTH,
  type MentorNote,
  PAGE_WIDTH,
} from "@/shared/notebook/records";

/** The room that a closed note takes on a phone, in page units. */
const CLOSED_NOTE = 120;
const LOOSE_CORNER = { x: 40, y: 40 };

export interface NoteText {
  text: string;
  questionNumber: number | null;
}

export interface NoteSheet {
  page: { id: string; height: number };
  questions: readonly PageQuestion[];
  notes: readonly MentorNote[];
}

export function isNoteAbout(
  { questionRegion }: MentorNote,
  region: Box,
): boolean {
  if (!questionRegion) return false;
  const smaller = Math.min(
    region.w * region.h,
    questionRegion.w * questionRegion.h,
  );
  return overlapArea(questionRegion, region) > smaller / 2;
}

/** By printed number. Notes left over go in order, but only where that leaves no doubt. */
function questionsFor(
  texts: readonly NoteText[],
  questions: readonly PageQuestion[],
): (PageQuestion | undefined)[] {
  const numbered = texts.map(({ questionNumber }) =>
    questions.find(
      ({ number }) => number !== null && number === questionNumber,
    ),
  );
  const spare = questions.filter((question) => !numbered.includes(question));
  const pairsOff =
    spare.length === numbered.filter((question) => !question).length;
  return numbered.map(
    (question) => question ?? (pairsOff ? spare.shift() : undefined),
  );
}

/** The first spot from `wanted` down, then in the next column, that covers no other note. */
function freeSpot(
  wanted: Point,
  taken: readonly Point[],
  pageHeight: number,
): Point {
  const last = { x: PAGE_WIDTH - CLOSED_NOTE, y: pageHeight - CLOSED_NOTE };
  const isTaken = ({ x, y }: Point): boolean =>
    taken.some(
      (other) =>
        Math.abs(other.x - x) < CLOSED_NOTE &&
        Math.abs(other.y - y) < CLOSED_NOTE,
    );

  let spot = { x: clamp(wanted.x, 0, last.x), y: clamp(wanted.y, 0, last.y) };
  for (let tries = 0; tries < 2 * taken.length && isTaken(spot); tries += 1) {
    spot =
      spot.y + CLOSED_NOTE <= last.y
        ? { x: spot.x, y: spot.y + CLOSED_NOTE }
        : { x: (spot.x + CLOSED_NOTE) % last.x, y: LOOSE_CORNER.y };
  }
  return spot;
}

/** Pins each text beside its question, on whichever page has it. A text that is there already is left out. */
export function placeNotes(
  sheets: readonly NoteSheet[],
  texts: readonly NoteText[],
): MentorNote[] {
  const targets = questionsFor(
    texts,
    sheets.flatMap(({ questions }) => questions),
  );
  const placed: MentorNote[] = [];
  texts.forEach((note, index) => {
    const question = targets[index];
    const sheet =
      sheets.find(
        ({ questions }) => question && questions.includes(question),
      ) ?? sheets[0];
    const text = note.text.slice(0, MAX_NOTE_LENGTH);
    if (!sheet || sheet.notes.some((other) => other.text === text)) return;

    const { id: pageId, height } = sheet.page;
    const region = question?.region ?? null;
    // At the lower corner, the note opens under its question instead of over it.
    const wanted = region
      ? {
          x: region.x + region.w - 0.7 * CLOSED_NOTE,
          y: region.y + region.h - CLOSED_NOTE / 2,
        }
      : LOOSE_CORNER;
    const taken = [
      ...sheet.notes,
      ...placed.filter((other) => other.pageId === pageId),
    ];
    placed.push({
      pageId,
      questionRegion: region,
      text,
      ...freeSpot(wanted, taken, height),
      collapsed: texts.length > 1,
    });
  });
  return placed;
}
