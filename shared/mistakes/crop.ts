import { type Box, padBox } from "@/shared/geometry/box";
import { isCut } from "@/shared/mistakes/picture";
import {
  type Area,
  MAX_RICH_TEXT_LENGTH,
  type MistakeCrop,
  type Picture,
} from "@/shared/mistakes/records";
import { cornersOf } from "@/shared/notebook/geometry";
import { cutToPage, toFractions } from "@/shared/notebook/page-space";
import type { PageQuestion } from "@/shared/notebook/questions";
import { type NotebookPage, PAGE_WIDTH } from "@/shared/notebook/records";
import type { PageReading } from "@/shared/pages/reading";
import { boxWithinPage, straightenBox } from "@/shared/pages/straighten-box";

/** Paper left around a question, as a fraction of the page. */
const MARGIN = 0.008;
const PRECISION = 10_000;

export interface SourcePage {
  page: NotebookPage & { id: string };
  reading: PageReading | null;
}

export type SourceQuestion = PageQuestion & { mentorNote: string };

/** Which of a page's two images to cut from. A page that was not straightened has only the photo. */
export type Side = "photo" | "straightened";

/** Says where a question's pictures lie. None of them is cut yet. */
export function planCrop(
  source: SourcePage,
  question: SourceQuestion,
  side: Side,
): MistakeCrop {
  const { page, reading } = source;
  const sheet = sheetOf(source, side);
  const regions = [question.passage, question.region].filter(
    (box) => box !== null,
  );
  const tap = question.box ? null : question.pin;
  const pin = tap && sheet.place({ ...tap, w: 0, h: 0 });
  return {
    pictures: regions.map((region) => sheet.frame(sheet.place(region))),
    pin: pin && { x: pin.x, y: pin.y },
    pageTitle: page.title,
    pageNumber: reading?.pageNumber ?? null,
    questionNumber: question.number,
    questionText: "",
    mentorNote: question.mentorNote.slice(0, MAX_RICH_TEXT_LENGTH),
    subjectId: reading?.subjectId ?? null,
    topicId: reading?.topicId ?? null,
  };
}

/** A new plan keeps what is already cut, and a note that has since left the page. */
export function carryOver(
  planned: MistakeCrop,
  current?: MistakeCrop,
): MistakeCrop {
  const cut = current?.pictures.filter(isCut) ?? [];
  return {
    ...planned,
    mentorNote: planned.mentorNote || (current?.mentorNote ?? ""),
    pictures: planned.pictures.map(
      (picture) =>
        cut.find((old) => areaId(old) === areaId(picture)) ?? picture,
    ),
  };
}

/** Doubles as a cut-out's file id, so that questions share their passage and two devices agree. */
export function areaId({ sheet, box: { x, y, w, h } }: Area): string {
  const place = [x, y, w, h].map((value) => Math.round(value * PRECISION));
  return `${sheet}~${place.join("-")}`;
}

/** Takes and gives fractions of an image. */
export function withMargin(box: Box): Box {
  return boxWithinPage(cornersOf(padBox(box, MARGIN)));
}

interface Sheet {
  /** Carries a box from page units onto the sheet. */
  place(box: Box): Box;
  frame(box: Box): Picture;
}

function sheetOf({ page, reading }: SourcePage, side: Side): Sheet {
  if (!page.imageFileId) return inkSheet(page);
  const onPhoto = (box: Box): Box => toFractions(box, page.height);
  if (side === "photo" || !reading?.straightened) {
    return {
      place: onPhoto,
      frame: frameOn(page.imageFileId, PAGE_WIDTH / page.height),
    };
  }
  const { straightened, questions, passages } = reading;
  return {
    place: (box) =>
      straightenBox(straightened, onPhoto(box), [...questions, ...passages]),
    frame: frameOn(
      straightened.fileId,
      straightened.width / straightened.height,
    ),
  };
}

function frameOn(sheet: string, sheetAspect: number): Sheet["frame"] {
  return (tight) => {
    const box = withMargin(tight);
    return { sheet, box, aspect: (sheetAspect * box.w) / box.h, fileId: sheet };
  };
}

function inkSheet({ id, height }: SourcePage["page"]): Sheet {
  return {
    place: (box) => cutToPage(box, height),
    frame(tight) {
      const box = padBox(tight, MARGIN * PAGE_WIDTH);
      return { sheet: id, box, aspect: box.w / box.h, fileId: null };
    },
  };
}
