import { Image } from "expo-image";
import { newId } from "@/lib/ids";
import {
  asTitle,
  createPage,
  createPdfPages,
  type Notebook,
} from "@/lib/notebook/create-pages";
import { findQuestions } from "@/lib/notebook/find-questions";
import { readPage } from "@/lib/notebook/read-page";
import { AppError } from "@/shared/api/error";
import {
  type NoteText,
  type NoteSheet,
  placeNotes,
} from "@/shared/notebook/notes";
import { pageHeightFor } from "@/shared/notebook/page-space";
import { idOnPage } from "@/shared/notebook/records";

/** A file that was sent in chat. `pages` counts from 1, and matters only for a PDF. */
export interface NoteSource {
  fileId: string;
  type: "image" | "pdf";
  pages: readonly number[];
}

export interface NotesToAdd {
  /** Without a page or a source, the notes get a new blank page. */
  pageId?: string;
  source?: NoteSource;
  /** Names a page that has to be made. */
  title: string;
  notes: readonly NoteText[];
}

async function pagesShowing(
  notebook: Notebook,
  { fileId, type, pages }: NoteSource,
  title: string,
): Promise<string[]> {
  const { store, files } = notebook;
  const known = await store.list("notebookPage");
  if (type === "image") {
    const page = known.find(({ imageFileId }) => imageFileId === fileId);
    if (page) return [page.id];
    const height = pageHeightFor(
      await Image.loadAsync(await files.uri(fileId)),
    );
    return [
      createPage(store, { title: asTitle(title), imageFileId: fileId, height }),
    ];
  }

  const pageIds: string[] = [];
  for (const page of pages) {
    const shown = known.find(
      ({ pdf }) => pdf?.fileId === fileId && pdf.page === page,
    );
    pageIds.push(
      ...(shown
        ? [shown.id]
        : await createPdfPages(notebook, { fileId, pages: [page], title })),
    );
  }
  return pageIds;
}

async function targetPages(
  notebook: Notebook,
  { pageId, source, title }: NotesToAdd,
): Promise<string[]> {
  if (pageId) return [pageId];
  if (!source) return [createPage(notebook.store, { title: asTitle(title) })];
  const pageIds = await pagesShowing(notebook, source, title);
  for (const id of pageIds) await findQuestions(notebook, id);
  return pageIds;
}

/** Puts each note beside its question, and gives the id of the page to open. */
export async function addNotes(
  notebook: Notebook,
  request: NotesToAdd,
): Promise<string> {
  const { store } = notebook;
  const sheets: NoteSheet[] = [];
  for (const pageId of await targetPages(notebook, request)) {
    const read = await readPage(store, pageId);
    if (read)
      sheets.push({ ...read, notes: await store.list("mentorNote", pageId) });
  }
  const [first] = sheets;
  if (!first) throw new AppError(404, "not_found", "The page has been deleted");

  const notes = placeNotes(sheets, request.notes);
  await store.write(
    notes.map((fields) => ({
      kind: "mentorNote",
      id: idOnPage(fields.pageId, newId()),
      fields,
    })),
  );
  return notes[0]?.pageId ?? first.page.id;
}
