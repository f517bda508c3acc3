import { useEffect, useMemo, useState } from "react";
import { useCatchUp } from "@/hooks/mentor/use-catch-up";
import { useChats } from "@/hooks/mentor/use-chats";
import { useFormat } from "@/hooks/ui/use-format";
import { showError } from "@/lib/feedback/toast";
import { newId } from "@/lib/ids";
import type { Conversation } from "@/lib/mentor/conversation";
import type { Draft } from "@/lib/mentor/draft";
import type { Asked } from "@/lib/mentor/turns";
import { fileIdSchema } from "@/shared/files/routes";
import { aboutSchema, type Intent, pickSchema } from "@/shared/mentor/messages";
import { z } from "@/shared/zod";

/** They come from an address too, and a mangled one opens a new chat. */
export const chatParamsSchema = z
  .object({
    /** Left out for a new chat. */
    threadId: z.uuid(),
    about: aboutSchema,
    /** A stored image to ask about, or one question on it. */
    attach: z.object({ fileId: fileIdSchema, pick: pickSchema.optional() }),
  })
  .partial()
  .catch({});
export type ChatParams = z.infer<typeof chatParamsSchema>;

export interface Chat {
  conversation: Conversation;
  draft: Draft;
  sendDraft: () => void;
  /** Sends a chip's words, and leaves the draft alone. */
  ask: (text: string, intent?: Intent) => void;
}

export function useChat(
  { threadId, about, attach }: ChatParams,
  onStarted: (threadId: string) => void,
): Chat {
  const chats = useChats();
  const { language } = useFormat();
  const [freshId] = useState(newId);
  const conversation = chats.conversation(threadId ?? freshId);
  // Each way into a new chat keeps a draft of its own.
  const draft = chats.draft(threadId ?? JSON.stringify({ about, attach }));
  useCatchUp(conversation, draft, !threadId);

  useEffect(() => {
    if (attach)
      draft.setAttachment({ type: "image", pages: 1, pick: null, ...attach });
  }, [draft, attach]);

  return useMemo(() => {
    async function deliver(asked: Asked): Promise<void> {
      await conversation.ask(
        asked,
        about ?? conversation.state.getState().about,
        language,
      );
      if (threadId) return;
      draft.moveTo(chats.draft(freshId));
      onStarted(freshId);
    }
    return {
      conversation,
      draft,
      sendDraft: () => void draft.send(conversation.threadId, deliver),
      ask(text, intent) {
        if (conversation.isBusy) return;
        deliver({
          id: newId(),
          text,
          attachment: null,
          intent: intent ?? null,
        }).catch(showError);
      },
    };
  }, [
    about,
    chats,
    conversation,
    draft,
    freshId,
    language,
    onStarted,
    threadId,
  ]);
}
