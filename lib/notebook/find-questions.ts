import { createStore } from "zustand/vanilla";
import { api } from "@/lib/api/client";
import { type Notebook, PAGE_QUEUE_MS } from "@/lib/notebook/create-pages";
import type { Write } from "@/lib/store/record-store";
import { hasCode } from "@/shared/api/error";
import { readingId } from "@/shared/notebook/records";
import type { PageReading } from "@/shared/pages/reading";
import { pageRoutes } from "@/shared/pages/routes";
import { PROFILE_ID } from "@/shared/study/ids";
import { findSubject, findTopic } from "@/shared/syllabus/syllabus";

/** Asking again would end the same way, so the student draws the boxes instead. */
const HOPELESS = [
  "file_unsupported",
  "image_broken",
  "image_too_large",
  "file_too_complex",
];

/** Pages whose reading has failed in this run of the app, and will be tried again. */
export const delayedPages = createStore<Record<string, true>>(() => ({}));

const underWay = new Map<string, Promise<void>>();

async function fetchReading(
  { store, files }: Notebook,
  fileId: string,
): Promise<PageReading | null> {
  try {
    const [profile] = await Promise.all([
      store.get("profile", PROFILE_ID),
      files.ensureUploaded(fileId),
    ]);
    return await api.call(
      pageRoutes.read,
      { body: { fileId, examType: profile?.examType } },
      { timeoutMs: PAGE_QUEUE_MS },
    );
  } catch (error) {
    if (hasCode(error, ...HOPELESS)) return null;
    throw error;
  }
}

/** Only a heading that the syllabus knows: any other is too often a misread logo or an instruction. */
function titleFrom(reading: PageReading | null): string {
  const named =
    findTopic(reading?.topicId ?? "") ?? findSubject(reading?.subjectId ?? "");
  return named?.name ?? "";
}

async function readAndSave(notebook: Notebook, pageId: string): Promise<void> {
  const asked = await notebook.store.get("notebookPage", pageId);
  if (!asked?.awaitsReading) return;
  const reading = asked.imageFileId
    ? await fetchReading(notebook, asked.imageFileId)
    : null;

  // The page may have been renamed or deleted meanwhile.
  const page = await notebook.store.get("notebookPage", pageId);
  if (!page) return;
  const title = page.title || titleFrom(reading);
  const printedNumber = reading?.pageNumber ?? undefined;
  const writes: Write[] = [
    {
      kind: "notebookPage",
      id: pageId,
      fields: { ...page, title, printedNumber, awaitsReading: false },
    },
  ];
  if (reading)
    writes.unshift({
      kind: "pageReading",
      id: readingId(pageId),
      fields: reading,
    });
  await notebook.store.write(writes);
}

/** Has the backend find a page's questions, unless it already has. */
export function findQuestions(
  notebook: Notebook,
  pageId: string,
): Promise<void> {
  const finding =
    underWay.get(pageId) ??
    readAndSave(notebook, pageId).finally(() => underWay.delete(pageId));
  underWay.set(pageId, finding);
  return finding;
}

/** One page at a time. A page that fails holds up no other; its error is thrown at the end. */
export async function findQuestionsOfAll(
  notebook: Notebook,
  pageIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const failures: unknown[] = [];
  for (const pageId of pageIds) {
    if (signal.aborted) return;
    await findQuestions(notebook, pageId).catch((error: unknown) => {
      failures.push(error);
      delayedPages.setState({ [pageId]: true });
    });
    if (hasCode(failures.at(-1), "offline", "rate_limited")) break;
  }
  if (failures.length > 0) throw failures.at(-1);
}
