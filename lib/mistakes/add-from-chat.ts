import { cutImage } from "@/lib/media/cut-image";
import { newMistake } from "@/lib/mistakes/add";
import type { Account } from "@/lib/sync/account";
import type { Box } from "@/shared/geometry/box";
import type { PickedQuestion } from "@/shared/mentor/messages";
import { areaId, withMargin } from "@/shared/mistakes/crop";
import { WHOLE } from "@/shared/mistakes/picture";
import {
  EMPTY_CROP,
  MAX_RICH_TEXT_LENGTH,
  type MistakeCrop,
  type Picture,
} from "@/shared/mistakes/records";
import { MAX_TITLE_LENGTH } from "@/shared/notebook/records";
import { GROUP_SEPARATOR } from "@/shared/sync/groups";

export interface ChatQuestion {
  /** The id of the student's message, or one from `idInMessage`. */
  id: string;
  title: string;
  questionText: string;
  imageFileId: string | null;
  pick: PickedQuestion | null;
  mentorNote: string;
}

/** The mistake's id for one of the several questions that a message brought. */
export function idInMessage(messageId: string, key: number | string): string {
  return messageId + GROUP_SEPARATOR + key;
}

/** Adds those of the questions that are not in the notebook yet, all or none, and gives their ids. */
export async function addFromChat(
  account: Account,
  questions: ChatQuestion[],
  now: Date,
): Promise<string[]> {
  const crops = new Map<string, MistakeCrop>();
  for (const question of questions) {
    if (!(await account.store.get("mistakeItem", question.id)))
      crops.set(question.id, await cropOf(account, question));
  }
  void account.store.write(
    [...crops].flatMap(([id, crop]) => newMistake(id, null, crop, now)),
  );
  return [...crops.keys()];
}

async function cropOf(
  account: Account,
  question: ChatQuestion,
): Promise<MistakeCrop> {
  const { imageFileId, pick } = question;
  const boxes = pick
    ? [pick.passage, pick.box].flatMap((box) => (box ? withMargin(box) : []))
    : [WHOLE];
  return {
    ...EMPTY_CROP,
    pictures: imageFileId
      ? await Promise.all(
          boxes.map((box) => cutFrom(account, imageFileId, box)),
        )
      : [],
    pageTitle: question.title.slice(0, MAX_TITLE_LENGTH),
    questionNumber: pick?.number ?? null,
    questionText: question.questionText.slice(0, MAX_RICH_TEXT_LENGTH),
    mentorNote: question.mentorNote.slice(0, MAX_RICH_TEXT_LENGTH),
  };
}

async function cutFrom(
  { files }: Account,
  sheet: string,
  box: Box,
): Promise<Picture> {
  const image = await cutImage({ uri: await files.uri(sheet) }, box);
  const fileId = areaId({ sheet, box });
  await files.save(fileId, image);
  return { sheet, box, fileId, aspect: image.width / image.height };
}
