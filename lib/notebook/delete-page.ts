import type { RecordStore, Write } from "@/lib/store/record-store";

const KINDS_ON_A_PAGE = [
  "pageReading",
  "inkBatch",
  "questionMark",
  "mentorNote",
  "textBox",
] as const;

/** Deletes the page with everything on it, and gives a function that brings it all back. */
export async function deletePage(
  store: RecordStore,
  pageId: string,
): Promise<() => Promise<void>> {
  const groups = await Promise.all(
    KINDS_ON_A_PAGE.map(async (kind) => {
      const records = await store.list(kind, pageId);
      return records.map(
        (fields) => ({ kind, id: fields.id, fields }) as Write,
      );
    }),
  );
  const page = await store.get("notebookPage", pageId);
  const writes: Write[] = [
    { kind: "notebookPage", id: pageId, fields: page },
    ...groups.flat(),
  ];

  await store.write(writes.map(({ kind, id }) => ({ kind, id, fields: null })));
  return () => store.write(writes);
}
