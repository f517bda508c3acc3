import { longList } from "@/shared/api/long-list";
import {
  InkWriter,
  type SavedBatch,
  visibleStrokes,
} from "@/shared/notebook/ink";
import {
  coordinateSchema,
  idOnPage,
  type InkBatch,
  MAX_STROKE_POINTS,
  newPage,
  type NotebookPage,
  notebookPageSchema,
  type TextBox,
  textBoxSchema,
  textFontSchema,
} from "@/shared/notebook/records";
import { type Line, packStroke, PEN_WIDTH } from "@/shared/notebook/stroke";
import {
  type SavedTextBox,
  TYPED_FONT_SIZE,
} from "@/shared/notebook/text-layout";
import { z } from "@/shared/zod";

const strokeSchema = z
  .array(z.tuple([coordinateSchema, coordinateSchema]))
  .min(1)
  .max(MAX_STROKE_POINTS);

/** A page as one document, for callers of the API. The app itself syncs the small records. */
export const wholePageSchema = z.object({
  title: notebookPageSchema.shape.title.default(""),
  strokes: longList(z.array(strokeSchema).max(50_000)).default([]),
  textBoxes: z
    .array(
      textBoxSchema.extend({
        font: textFontSchema.default("print"),
        fontSize: textBoxSchema.shape.fontSize.default(TYPED_FONT_SIZE),
      }),
    )
    .max(2000)
    .default([]),
});
export type WholePage = z.infer<typeof wholePageSchema>;

interface PageRecords {
  page: NotebookPage | null;
  batches: readonly SavedBatch[];
  textBoxes: readonly SavedTextBox[];
}

export type PageWrite =
  | { kind: "notebookPage"; id: string; fields: NotebookPage }
  | { kind: "inkBatch"; id: string; fields: InkBatch }
  | { kind: "textBox"; id: string; fields: TextBox | null };

export function assemblePage({
  page,
  batches,
  textBoxes,
}: PageRecords): WholePage {
  return {
    title: page?.title ?? "",
    strokes: visibleStrokes(batches).map(({ points }) =>
      points.map(({ x, y }) => [x, y]),
    ),
    textBoxes: [...textBoxes]
      .sort((a, b) => a.y - b.y || a.x - b.x)
      .map(({ text, font, fontSize, x, y }) => ({
        text,
        font,
        fontSize,
        x,
        y,
      })),
  };
}

interface Replacement {
  pageId: string;
  current: PageRecords;
  given: WholePage;
  /** Epoch milliseconds. */
  now: number;
  /** Unique to this write; new records' ids begin with it. */
  key: string;
}

function shapeOf(line: Line): string {
  return packStroke(line).steps.join();
}

/** A stroke that the page already has is left alone, and so keeps its colour. */
function inkWrites({
  pageId,
  current,
  given,
  now,
  key,
}: Replacement): PageWrite[] {
  let batchCount = 0;
  const writer = new InkWriter(() => ({
    id: idOnPage(pageId, `${key}-${batchCount++}`),
    now,
  }));
  const lines = given.strokes.map<Line>((points) => ({
    points: points.map(([x, y]) => ({ x, y })),
    color: "black",
    width: PEN_WIDTH,
  }));
  const strokes = visibleStrokes(current.batches);
  const had = new Set(strokes.map(shapeOf));
  const wanted = new Set(lines.map(shapeOf));

  const unwanted = strokes.filter((stroke) => !wanted.has(shapeOf(stroke)));
  writer.setErased(
    current.batches,
    unwanted.map(({ id }) => id),
    true,
  );
  for (const line of lines) if (!had.has(shapeOf(line))) writer.add(line);
  return writer
    .takeUnsaved()
    .map(({ id, ...fields }) => ({ kind: "inkBatch", id, fields }));
}

function contentOf({ text, font, fontSize, x, y }: TextBox): string {
  return JSON.stringify([text, font, fontSize, x, y]);
}

/** An unchanged box keeps its id, so that a device's later edit does not add a second one. */
function textWrites({ pageId, current, given, key }: Replacement): PageWrite[] {
  const had = new Set(current.textBoxes.map(contentOf));
  const wanted = new Set(given.textBoxes.map(contentOf));
  return [
    ...current.textBoxes
      .filter((box) => !wanted.has(contentOf(box)))
      .map<PageWrite>(({ id }) => ({ kind: "textBox", id, fields: null })),
    ...given.textBoxes
      .filter((box) => !had.has(contentOf(box)))
      .map<PageWrite>((fields, index) => ({
        kind: "textBox",
        id: idOnPage(pageId, `${key}-${index}`),
        fields,
      })),
  ];
}

/** The writes that make the page equal to the given one. */
export function splitPage(replacement: Replacement): PageWrite[] {
  const { pageId, current, given, now } = replacement;
  const page = current.page ?? newPage(new Date(now));
  return [
    {
      kind: "notebookPage",
      id: pageId,
      fields: { ...page, title: given.title },
    },
    ...inkWrites(replacement),
    ...textWrites(replacement),
  ];
}
