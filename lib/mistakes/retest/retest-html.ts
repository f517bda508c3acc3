import { palettes } from "@/constants/theme";
import type { Box, Point } from "@/shared/geometry/box";
import {
  boxInFrame,
  coversOn,
  isCut,
  pointInFrame,
  WHOLE,
} from "@/shared/mistakes/picture";
import type { Area, Option, Picture } from "@/shared/mistakes/records";
import {
  BODY,
  COLUMN_GAP,
  COLUMN_WIDTH,
  layOutRetest,
  PAPER,
  type Placed,
  type RetestQuestion,
  TEXT,
  wrap,
} from "@/shared/mistakes/retest";

const { ink, muted, outline, paper, red } = palettes.light;
const KEY_LINE = 6;
const KEY_ROWS = Math.floor(BODY.h / KEY_LINE);
const KEY_SOURCE_LEFT = 17;

export interface PrintedQuestion extends RetestQuestion {
  covers: readonly Area[];
  pin: Point | null;
  answer: Option | null;
  source: string;
}

export interface Retest {
  title: string;
  keyTitle: string;
  date: string;
  questions: readonly PrintedQuestion[];
  /** An address for each picture's file. */
  uris: ReadonlyMap<string | null, string>;
}

/** One SVG a page, which every print engine scales alike. CSS columns do not print in WebKit. */
export function retestHtml({
  title,
  keyTitle,
  date,
  questions,
  uris,
}: Retest): string {
  const layout = layOutRetest(questions);
  const inOrder = layout.flat();
  const pages = layout.map((blocks) => ({
    title,
    body: blocks.map((block) =>
      questionSvg(block, inOrder.indexOf(block) + 1, uris),
    ),
  }));
  const key = inOrder.map(({ question }, index) => keySvg(question, index));
  for (let first = 0; first < key.length; first += 2 * KEY_ROWS) {
    pages.push({
      title: keyTitle,
      body: key.slice(first, first + 2 * KEY_ROWS),
    });
  }
  return pages
    .map(
      (page, index) => `
<div style="break-inside: avoid; ${index > 0 ? "page-break-before: always" : ""}">
<svg viewBox="0 0 ${PAPER.w} ${PAPER.h}" style="display: block; width: 100%" fill="${ink}" font-family="Helvetica, Arial, sans-serif" font-size="${TEXT.size}">
  <text x="${BODY.x}" y="16" font-size="5.5" font-weight="bold">${escape(page.title)}</text>
  <text x="${BODY.x + BODY.w}" y="16" text-anchor="end" fill="${muted}">Sorudaş · ${escape(date)} · ${index + 1}/${pages.length}</text>
  ${page.body.join("")}
</svg>
</div>`,
    )
    .join("");
}

function questionSvg(
  { question, box, pictures, lines, textTop }: Placed<PrintedQuestion>,
  number: number,
  uris: Retest["uris"],
): string {
  const images = pictures.map(
    (part) => `
    <svg ${place(part.box)} viewBox="0 0 1 1" preserveAspectRatio="none">
      ${pictureSvg(part.picture, uris.get(part.picture.fileId) ?? "", question.covers)}
    </svg>${question.pin ? pinSvg(part.box, pointInFrame(part.picture.box, question.pin)) : ""}`,
  );
  const text = lines.map(
    (line, index) =>
      `<text y="${textTop + (index + 1) * TEXT.line}">${escape(line)}</text>`,
  );
  return `
  <g transform="translate(${box.x} ${box.y})">
    <path d="M10 2.75H${box.w}" stroke="${outline}" stroke-width="0.15"/>
    <rect width="10" height="5.5" rx="1.5" fill="none" stroke="${ink}" stroke-width="0.3"/>
    <text x="5" y="4" text-anchor="middle" font-weight="bold">${number}</text>
    ${[...images, ...text].join("")}
  </g>`;
}

function pictureSvg(
  picture: Picture,
  uri: string,
  covers: readonly Area[],
): string {
  const image = isCut(picture) ? WHOLE : boxInFrame(picture.box, WHOLE);
  const patches = coversOn(picture, covers).map(
    ({ box }) =>
      `<rect ${place(boxInFrame(picture.box, box))} fill="${paper}"/>`,
  );
  return `<image href="${escape(uri)}" ${place(image)} preserveAspectRatio="none"/>${patches.join("")}`;
}

/** Shows which question is meant, where the picture is the page around a tap. */
function pinSvg(frame: Box, { x, y }: Point): string {
  return `<circle cx="${frame.x + x * frame.w}" cy="${frame.y + y * frame.h}" r="2.5" fill="none" stroke="${red}" stroke-width="0.5"/>`;
}

function keySvg({ answer, source }: PrintedQuestion, index: number): string {
  const column = Math.floor(index / KEY_ROWS) % 2;
  const x = BODY.x + column * (COLUMN_WIDTH + COLUMN_GAP);
  const y = BODY.y + ((index % KEY_ROWS) + 1) * KEY_LINE;
  const [line = ""] = wrap(source, COLUMN_WIDTH - KEY_SOURCE_LEFT, 1);
  return `
  <g transform="translate(${x} ${y})">
    <text x="7" text-anchor="end">${index + 1}.</text>
    <text x="10" font-weight="bold">${answer ?? "–"}</text>
    <text x="${KEY_SOURCE_LEFT}" fill="${muted}">${escape(line)}</text>
  </g>`;
}

function place({ x, y, w, h }: Box): string {
  return `x="${x}" y="${y}" width="${w}" height="${h}"`;
}

function escape(text: string): string {
  return text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}
