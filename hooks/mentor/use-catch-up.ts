import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useMentorState } from "@/hooks/mentor/use-mentor-state";
import { showError } from "@/lib/feedback/toast";
import type { Conversation } from "@/lib/mentor/conversation";
import type { Draft } from "@/lib/mentor/draft";
import { onConnectionChange } from "@/lib/network/connection";

/** Keeps an open thread in step with the server: on opening, on coming back to the app, and on reconnecting. */
export function useCatchUp(
  conversation: Conversation,
  draft: Draft,
  isNew: boolean,
): void {
  useEffect(() => {
    if (isNew) return;
    const catchUp = (isBack: boolean): void => {
      if (isBack)
        void conversation
          .open()
          .then(() => draft.dropIfAmong(conversation.turns));
    };
    catchUp(true);
    const stops = [
      focusManager.subscribe(catchUp),
      onConnectionChange(catchUp),
    ];
    return () => stops.forEach((stop) => stop());
  }, [conversation, draft, isNew]);

  // The start or end of an answer reorders the thread list, and may tell of the model's state.
  const queries = useQueryClient();
  useEffect(
    () =>
      conversation.state.subscribe((now, before) => {
        if (
          now.turns.at(-1)?.answer.status !== before.turns.at(-1)?.answer.status
        ) {
          void queries.invalidateQueries({ queryKey: ["mentor"] });
        }
      }),
    [conversation, queries],
  );

  // A question asked while the model was loading is answered as soon as it is ready.
  const isReady = useMentorState()?.status === "ready";
  useEffect(() => {
    const last = conversation.turns.at(-1);
    if (isReady && last?.answer.failure === "mentor_loading") {
      conversation.retry(last.id).catch(showError);
    }
  }, [conversation, isReady]);
}
