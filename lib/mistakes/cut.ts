import type { FileSource } from "@/lib/files/types";
import { readMistakes } from "@/lib/mistakes/groups";
import { ledgerOf } from "@/lib/mistakes/ledger";
import {
  type PageInk,
  type ReadPage,
  readPage,
  readPageInk,
} from "@/lib/notebook/read-page";
import type { Write } from "@/lib/store/record-store";
import type { Account } from "@/lib/sync/account";
import type { Box } from "@/shared/geometry/box";
import { areaId, carryOver, planCrop, type Side } from "@/shared/mistakes/crop";
import type { MistakeRecords } from "@/shared/mistakes/mistake";
import { isCut } from "@/shared/mistakes/picture";
import {
  type MistakeCrop,
  mistakeCropSchema,
  type Picture,
} from "@/shared/mistakes/records";
import { spareTwins } from "@/shared/mistakes/twins";
import { idsOf } from "@/shared/notebook/questions";

/** The platform's ways to make a picture. */
export interface Scissors {
  cutImage(image: { uri: string }, box: Box): Promise<FileSource>;
  cutInk(ink: PageInk, box: Box): Promise<FileSource>;
  newId(): string;
}

/** Works through the pages that changed. One that fails stays in the backlog for the next run. */
export async function cutBacklog(
  account: Account,
  scissors: Scissors,
): Promise<void> {
  const { groups, settle } = await ledgerOf(account).toCut.take();
  // The newest is the one on screen.
  for (const pageId of groups.reverse()) {
    await cutPage(account, pageId, scissors).then(
      () => settle([pageId]),
      () => undefined,
    );
  }
}

/** Brings the crops of a page's mistakes in line with the page, and cuts them out. */
export async function cutPage(
  account: Account,
  pageId: string,
  scissors: Scissors,
): Promise<void> {
  const records = await readMistakes(account.store, pageId);
  if (records.items.length === 0) return;
  const page = await readPage(account.store, pageId);
  const spare = page ? await removeTwins(account, page, records) : [];

  const failures: unknown[] = [];
  for (const { id, covers } of records.items.filter(
    (item) => !spare.includes(item.id),
  )) {
    const current = records.crops.find((crop) => crop.id === id);
    const question = page?.questions.find((other) => idsOf(other).includes(id));
    const plan = (side: Side): MistakeCrop | undefined =>
      page && question
        ? carryOver(planCrop(page, question, side), current)
        : current;
    // Covers drawn on the photo would miss their marks on the straightened page.
    const isCovered = covers.some(
      ({ sheet }) => sheet === page?.page.imageFileId,
    );
    let crop = plan(isCovered ? "photo" : "straightened");
    // Until the page is read its photo serves, and no cut-out is uploaded only to be replaced.
    if (crop && !page?.page.awaitsReading) {
      crop = await cutCrop(account, crop, scissors).catch((error: unknown) => {
        failures.push(error);
        return plan("photo");
      });
    }
    if (
      crop &&
      !isSame(crop, current) &&
      (await account.store.get("mistakeItem", id))
    ) {
      await account.store.put("mistakeCrop", id, crop);
    }
  }
  if (failures.length > 0) throw failures[0];
}

async function removeTwins(
  { store }: Account,
  page: ReadPage,
  records: MistakeRecords,
): Promise<string[]> {
  const spare = page.questions.flatMap((question) =>
    spareTwins(idsOf(question), records),
  );
  const removals = spare.flatMap((id): Write[] => [
    { kind: "mistakeItem", id, fields: null },
    { kind: "mistakeCrop", id, fields: null },
  ]);
  if (spare.length > 0) await store.write(removals);
  return spare;
}

async function cutCrop(
  account: Account,
  crop: MistakeCrop,
  scissors: Scissors,
): Promise<MistakeCrop> {
  const pictures: Picture[] = [];
  for (const picture of crop.pictures) {
    const fileId = isCut(picture)
      ? picture.fileId
      : await cutOut(account, picture, scissors);
    pictures.push({ ...picture, fileId });
  }
  return { ...crop, pictures };
}

async function cutOut(
  { store, files }: Account,
  picture: Picture,
  scissors: Scissors,
): Promise<string> {
  const { sheet, box } = picture;
  const isInk = picture.fileId === null;
  // The ink in a place can change, and a file id names the same content for good.
  const fileId = isInk ? scissors.newId() : areaId(picture);
  const image = isInk
    ? await scissors.cutInk(await readPageInk(store, sheet), box)
    : await scissors.cutImage({ uri: await files.uri(sheet) }, box);
  await files.save(fileId, image);
  return fileId;
}

function isSame(crop: MistakeCrop, other: MistakeCrop | undefined): boolean {
  // Parsing drops the envelope and puts the fields in one order.
  const text = (fields: MistakeCrop): string =>
    JSON.stringify(mistakeCropSchema.parse(fields));
  return other !== undefined && text(crop) === text(other);
}
