import { api } from "@/lib/api/client";
import type { DeviceFiles } from "@/lib/files/device-files";
import { newId } from "@/lib/ids";
import type { RecordStore, Write } from "@/lib/store/record-store";
import { pageHeightFor, type Size } from "@/shared/notebook/page-space";
import {
  MAX_TITLE_LENGTH,
  newPage,
  type NotebookPage,
} from "@/shared/notebook/records";
import { pageRoutes } from "@/shared/pages/routes";

/** Pages wait their turn for the backend's workers. */
export const PAGE_QUEUE_MS = 60_000;

export interface Notebook {
  store: RecordStore;
  files: DeviceFiles;
}

interface PickedFile {
  uri: string;
  type: string;
}

export function asTitle(text: string): string {
  return text.replace(/\s+/g, " ").trim().slice(0, MAX_TITLE_LENGTH);
}

/** The page shows at once; its save follows. */
export function createPage(
  store: RecordStore,
  fields: Partial<NotebookPage> = {},
): string {
  const id = newId();
  void store.put("notebookPage", id, newPage(new Date(), fields));
  return id;
}

export async function createPhotoPage(
  { store, files }: Notebook,
  photo: PickedFile & Size,
): Promise<string> {
  const imageFileId = newId();
  await files.save(imageFileId, photo);
  return createPage(store, { imageFileId, height: pageHeightFor(photo) });
}

/** Makes a page of each of these pages of an uploaded PDF: all of them or none. */
export async function createPdfPages(
  { store, files }: Notebook,
  {
    fileId,
    pages,
    title,
  }: { fileId: string; pages: readonly number[]; title: string },
): Promise<string[]> {
  const now = new Date();
  const writes: Write[] = [];
  for (const page of pages) {
    const pdf = { fileId, page };
    const image = await api.call(
      pageRoutes.fromPdf,
      { body: pdf },
      { timeoutMs: PAGE_QUEUE_MS },
    );
    // Fetched now, to open offline later. After a failure the page fetches it when opened.
    files.uri(image.fileId).catch(() => undefined);
    const fields = newPage(now, {
      title: asTitle(title),
      pdf,
      imageFileId: image.fileId,
      height: pageHeightFor(image),
    });
    writes.push({ kind: "notebookPage", id: newId(), fields });
  }
  await store.write(writes);
  return writes.map(({ id }) => id);
}

export async function importPdf(
  notebook: Notebook,
  pdf: PickedFile & { name: string },
): Promise<string[]> {
  const { id, pages } = await notebook.files.uploadNow(newId(), pdf);
  // Only the pages' images are shown, so the device need not keep the PDF.
  await notebook.files.discard(id);
  return createPdfPages(notebook, {
    fileId: id,
    pages: Array.from({ length: pages }, (_, index) => index + 1),
    title: pdf.name.replace(/\.pdf$/i, ""),
  });
}
