import { useAddChatMistake } from "@/hooks/mistakes/use-add-chat-mistake";
import { imageIdOf } from "@/lib/mentor/attachment-pages";
import type { Conversation } from "@/lib/mentor/conversation";
import { partAbout } from "@/lib/mentor/split-questions";
import { explanationFor, type Turn } from "@/lib/mentor/turns";

export function useAddMistake(
  conversation: Conversation,
): (turn: Turn) => Promise<void> {
  const addChatMistake = useAddChatMistake();
  return async ({ id, text, attachment }) =>
    addChatMistake({
      messageId: id,
      title: conversation.state.getState().title,
      // Beside a picked question, the words are the student's talk and no part of it.
      questionText: attachment?.pick ? "" : text,
      imageFileId:
        attachment && (await imageIdOf(attachment, attachment.pick?.page ?? 1)),
      pick: attachment?.pick,
      mentorNote: partAbout(
        explanationFor(conversation.turns, id),
        attachment?.pick?.number,
      ),
    });
}
