import type { RecordStore } from "@/lib/store/record-store";
import { visibleStrokes } from "@/shared/notebook/ink";
import { isNoteAbout } from "@/shared/notebook/notes";
import { type PageQuestion, questionsOf } from "@/shared/notebook/questions";
import { readingId } from "@/shared/notebook/records";
import type { Stroke } from "@/shared/notebook/stroke";
import type { SavedTextBox } from "@/shared/notebook/text-layout";
import type { PageReading } from "@/shared/pages/reading";
import type { Stored } from "@/shared/sync/kinds";

export interface ReadPage {
  page: Stored<"notebookPage">;
  reading: PageReading | null;
  questions: (PageQuestion & { mentorNote: string })[];
}

export interface PageInk {
  strokes: readonly Stroke[];
  textBoxes: readonly SavedTextBox[];
}

export async function readPage(
  store: RecordStore,
  pageId: string,
): Promise<ReadPage | null> {
  const [page, reading, marks, notes] = await Promise.all([
    store.get("notebookPage", pageId),
    store.get("pageReading", readingId(pageId)),
    store.list("questionMark", pageId),
    store.list("mentorNote", pageId),
  ]);
  if (!page) return null;

  const questions = questionsOf(page, reading, marks).map((question) => ({
    ...question,
    mentorNote: notes
      .filter((note) => isNoteAbout(note, question.region))
      .map(({ text }) => text)
      .sort()
      .join("\n\n"),
  }));
  return { page, reading, questions };
}

export async function readPageInk(
  store: RecordStore,
  pageId: string,
): Promise<PageInk> {
  const [batches, textBoxes] = await Promise.all([
    store.list("inkBatch", pageId),
    store.list("textBox", pageId),
  ]);
  return { strokes: visibleStrokes(batches), textBoxes };
}
