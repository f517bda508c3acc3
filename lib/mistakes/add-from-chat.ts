import { cutImage } from "@/lib/media/cut-image";
import { newMistake } from "@/lib/mistakes/add";
import type { Account } from "@/lib/sync/account";
import type { Box } from "@/shared/geometry/box";
import { areaId, withMargin } from "@/shared/mistakes/crop";
import { WHOLE } from "@/shared/mistakes/picture";
import {
  EMPTY_CROP,
  MAX_RICH_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  type Picture,
} from "@/shared/mistakes/records";

export interface ChatQuestion {
  /** The student's message. The mistake takes its id. */
  messageId: string;
  title: string;
  questionText: string;
  imageFileId: string | null;
  /** The one question that was asked, of an image with several. Boxes are in fractions. */
  pick?: { box: Box; passage?: Box | null; number?: number | null } | null;
  mentorNote: string;
}

/** False if the question is in the notebook already. */
export async function addFromChat(
  account: Account,
  question: ChatQuestion,
  now: Date,
): Promise<boolean> {
  const { messageId, imageFileId, pick } = question;
  if (await account.store.get("mistakeItem", messageId)) return false;
  const boxes = pick
    ? [pick.passage, pick.box].flatMap((box) => (box ? withMargin(box) : []))
    : [WHOLE];
  const crop = {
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
  void account.store.write(newMistake(messageId, null, crop, now));
  return true;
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
