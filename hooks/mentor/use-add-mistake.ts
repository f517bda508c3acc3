import { imageIdOf } from "@/hooks/mentor/use-attachment";
import { useAddChatMistake } from "@/hooks/mistakes/use-add-chat-mistake";
import type { Conversation } from "@/lib/mentor/conversation";
import { explanationFor, type Turn } from "@/lib/mentor/turns";

export function useAddMistake(
  conversation: Conversation,
): (turn: Turn) => Promise<void> {
  const addChatMistake = useAddChatMistake();
  return async ({ id, text, attachment }) =>
    addChatMistake({
      messageId: id,
      title: conversation.state.getState().title,
      questionText: text,
      imageFileId: attachment && (await imageIdOf(attachment)),
      pick: attachment?.pick,
      mentorNote: explanationFor(conversation.turns, id),
    });
}
