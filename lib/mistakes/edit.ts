import type { RecordStore, Write } from "@/lib/store/record-store";
import type { Mistake } from "@/shared/mistakes/mistake";
import { isCut } from "@/shared/mistakes/picture";
import type { MistakeItem } from "@/shared/mistakes/records";

export type MistakeEdit = Partial<
  Omit<MistakeItem, "pageId" | "imagePath" | "createdAt">
>;

/** Changes the items as they are now. One that has been deleted meanwhile stays deleted. */
export async function editMistakes(
  store: RecordStore,
  ids: readonly string[],
  edit: MistakeEdit,
): Promise<void> {
  const crops = await Promise.all(
    ids.map((id) => store.get("mistakeCrop", id)),
  );
  const items = await Promise.all(
    ids.map((id) => store.get("mistakeItem", id)),
  );
  const writes = items.flatMap((item, at): Write[] => {
    if (!item) return [];
    // An edit beats an earlier deletion on another device. The crop stays deleted, so name the picture here too.
    const picture = crops[at]?.pictures.at(-1);
    const imagePath =
      (picture && isCut(picture) && picture.fileId) || item.imagePath;
    return [
      {
        kind: "mistakeItem",
        id: item.id,
        fields: { ...item, ...edit, imagePath },
      },
    ];
  });
  void store.write(writes);
}

/** Deletes mistakes with their crops and attempts. Gives a function that brings them all back. */
export async function removeMistakes(
  store: RecordStore,
  mistakes: readonly Pick<Mistake, "id" | "attempts">[],
): Promise<() => void> {
  const saved = await Promise.all(
    mistakes.map(async ({ id, attempts }): Promise<Write[]> => [
      { kind: "mistakeCrop", id, fields: await store.get("mistakeCrop", id) },
      { kind: "mistakeItem", id, fields: await store.get("mistakeItem", id) },
      ...attempts.map((fields): Write => ({
        kind: "mistakeAttempt",
        id: fields.id,
        fields,
      })),
    ]),
  );
  const records = saved.flat().filter(({ fields }) => fields !== null);
  void store.write(records.map((record) => ({ ...record, fields: null })));
  return () => void store.write(records);
}
