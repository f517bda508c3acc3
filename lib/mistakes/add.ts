import { readPage } from "@/lib/notebook/read-page";
import type { RecordStore, Write } from "@/lib/store/record-store";
import { planCrop } from "@/shared/mistakes/crop";
import type { MistakeCrop } from "@/shared/mistakes/records";
import { idsOf } from "@/shared/notebook/questions";

export function newMistake(
  id: string,
  pageId: string | null,
  crop: MistakeCrop,
  now: Date,
): Write[] {
  return [
    { kind: "mistakeCrop", id, fields: crop },
    {
      kind: "mistakeItem",
      id,
      fields: { pageId, createdAt: now.toISOString() },
    },
  ];
}

/**
 * Adds those of a page's questions that are not in the notebook yet, and gives their ids.
 * It waits for no image: each shows as a window on the page's photo until it is cut.
 */
export async function addFromPage(
  store: RecordStore,
  pageId: string,
  questionIds: readonly string[],
  now: Date,
): Promise<string[]> {
  const page = await readPage(store, pageId);
  if (!page) return [];
  const known = (await store.list("mistakeItem", pageId)).map(({ id }) => id);
  const fresh = page.questions.filter((question) => {
    const ids = idsOf(question);
    return (
      ids.some((id) => questionIds.includes(id)) &&
      !ids.some((id) => known.includes(id))
    );
  });
  void store.write(
    fresh.flatMap((question) =>
      newMistake(question.id, pageId, planCrop(page, question, "photo"), now),
    ),
  );
  return fresh.map(({ id }) => id);
}
