import { findAsked, numbersAskedIn } from "@/lib/mentor/asked-questions";
import type { AttachmentPages } from "@/lib/mentor/attachment-pages";
import type { SavedThread } from "@/lib/mentor/conversation";
import { partAbout } from "@/lib/mentor/split-questions";
import { attachmentFor, explanationFor, type Turn } from "@/lib/mentor/turns";
import { type ChatQuestion, idInMessage } from "@/lib/mistakes/add-from-chat";
import type { PickedQuestion } from "@/shared/mentor/messages";
import { areaId } from "@/shared/mistakes/crop";

/** One question of a turn: its printed number, or its box. */
export type Which = number | PickedQuestion;

/** What a turn asked, as the mistake notebook takes it. None where only the student can say which question that was. */
export async function mistakesOf(
  pages: AttachmentPages,
  { title, turns }: SavedThread,
  turn: Turn,
  which?: Which,
): Promise<ChatQuestion[]> {
  const file = attachmentFor(turns, turn.id);
  const explanation = explanationFor(turns, turn.id);

  async function picks(): Promise<PickedQuestion[]> {
    if (!file) return [];
    if (typeof which === "object") return [which];
    const numbers = which ? [which] : numbersAskedIn(turn);
    return findAsked(turn, file, numbers, (page) =>
      pages.questionsOn(file, page),
    );
  }

  async function describe({
    id,
    text,
    attachment,
  }: Turn): Promise<ChatQuestion> {
    const pick = attachment?.pick ?? null;
    return {
      id,
      title,
      // Beside a picked question, the words are the student's talk and no part of it.
      questionText: pick ? "" : text,
      imageFileId:
        attachment && (await pages.imageIdOf(attachment, pick?.page ?? 1)),
      pick,
      mentorNote: partAbout(explanation, pick?.number),
    };
  }

  const parts = (await picks()).map((pick) => ({
    ...turn,
    id: idInMessage(
      turn.id,
      pick.number ?? areaId({ sheet: `p${pick.page}`, box: pick.box }),
    ),
    attachment: file && { ...file, pick },
  }));
  const isOneQuestion =
    !!turn.attachment?.pick || (turn.attachment?.pages ?? 1) === 1;
  return Promise.all(
    (parts.length === 0 && isOneQuestion ? [turn] : parts).map(describe),
  );
}
