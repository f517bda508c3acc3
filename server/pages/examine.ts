import sharp from "sharp";
import { type Jpeg, shrink, toJpeg } from "@/server/files/image";
import { bottom, hull, right } from "@/server/pages/edges";
import { readLabels } from "@/server/pages/layout/labels";
import { findPageNumber, readHeadings } from "@/server/pages/layout/margins";
import { mendNumbers } from "@/server/pages/layout/numbering";
import { findPrint } from "@/server/pages/layout/print";
import { findQuestions } from "@/server/pages/layout/questions";
import type { Picture } from "@/server/pages/pixels/plane";
import {
  pictureOf,
  sharpOf,
  straightViews,
} from "@/server/pages/straighten/straighten";
import type { Warped } from "@/server/pages/straighten/warp";
import { readerOf } from "@/server/pages/text/reader";
import type { Box, Point } from "@/shared/geometry/box";
import { cornersOf } from "@/shared/notebook/geometry";
import type { PageFindings, PrintedWord } from "@/shared/pages/findings";
import type { PageRegion } from "@/shared/pages/reading";
import { boxWithinPage } from "@/shared/pages/straighten-box";

export interface Examined extends Omit<PageFindings, "straightened"> {
  straight?: Jpeg & { mesh: number[] };
}

/** About 170 dots an inch on A4. Time and memory grow with its square. */
const WORKING_SIDE = 2000;
const EDGE = 0.004;

const rounded = (fraction: number): number => Number(fraction.toFixed(4));

function boxOn({ width, height }: Picture, points: Point[]): Box {
  const { x, y, w, h } = boxWithinPage(
    points.map((point) => ({ x: point.x / width, y: point.y / height })),
  );
  return { x: rounded(x), y: rounded(y), w: rounded(w), h: rounded(h) };
}

function regionOf(parts: Box[], photo: Picture, view?: Warped): PageRegion {
  const corners = parts.flatMap(cornersOf);
  return {
    box: boxOn(photo, view ? corners.map(view.toPhoto) : corners),
    straightBox: boxOn(view?.picture ?? photo, corners),
  };
}

async function examineView(
  photo: Picture,
  view: Warped | undefined,
  words: PrintedWord[] = [],
): Promise<Examined> {
  const print = findPrint(view?.picture ?? photo, (part) => {
    const { box } = regionOf([part], photo, view);
    return Math.min(box.x, box.y, 1 - right(box), 1 - bottom(box)) < EDGE;
  });
  const read = readerOf(print, words);
  const page = await readLabels(print, read);
  const found = await findQuestions(page, read);
  if (!found.length)
    return { questions: [], passages: [], headings: [], pageNumber: null };

  const numbers = mendNumbers(found.map(({ number }) => number));
  const shared = found.map(({ after }, at) => {
    const [first, last] = after?.range ?? [0, Infinity];
    const number = numbers[at] ?? first;
    return number >= first && number <= last ? after : undefined;
  });
  const passages = [...new Set(shared)].filter(
    (passage) => passage !== undefined,
  );
  const body = hull([...found, ...passages].flatMap(({ parts }) => parts));
  return {
    questions: found.map(({ parts }, at) => ({
      ...regionOf(parts, photo, view),
      number: numbers[at] ?? null,
      passage: shared[at] ? passages.indexOf(shared[at]) : null,
    })),
    passages: passages.map(({ parts }) => regionOf(parts, photo, view)),
    headings: await readHeadings(page, body, read),
    pageNumber: findPageNumber(page, body),
  };
}

/** Finds the questions on a stored image. `words` is the text layer of the PDF page that it shows. */
export async function examinePage({
  content,
  words,
}: {
  content: Uint8Array;
  words?: PrintedWord[] | null;
}): Promise<Examined> {
  const photo = await pictureOf(shrink(sharp(content), WORKING_SIDE));
  if (words?.length) {
    const examined = await examineView(photo, undefined, words);
    // Some PDFs have a scrambled text layer; those are read like any picture.
    if (examined.questions.length) return examined;
  }

  let chosen: Examined | undefined;
  for await (const view of straightViews(photo)) {
    // Sharp encodes on a thread of its own meanwhile.
    const [jpeg, examined] = await Promise.all([
      toJpeg(sharpOf(view.picture)),
      examineView(photo, view),
    ]);
    if (!chosen || examined.questions.length)
      chosen = {
        ...examined,
        straight: { ...jpeg, mesh: view.mesh.map(rounded) },
      };
    if (examined.questions.length) break;
  }
  return chosen ?? examineView(photo, undefined);
}
