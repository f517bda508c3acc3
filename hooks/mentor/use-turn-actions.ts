import { useRef, useState } from "react";
import { useAddMistake } from "@/hooks/mentor/use-add-mistake";
import { useSaveNotes } from "@/hooks/mentor/use-save-notes";
import { showError } from "@/lib/feedback/toast";
import type { Conversation } from "@/lib/mentor/conversation";
import { attachmentFor, type Turn } from "@/lib/mentor/turns";

export interface OpenSheet {
  type: "view" | "more" | "addNote" | "split" | "addMistake";
  turn: Turn;
}

type Action = OpenSheet["type"] | "retry" | "regenerate";
export type Act = (action: Action, turnId: string) => void;

interface TurnActions {
  act: Act;
  sheet: OpenSheet | undefined;
  closeSheet: () => void;
}

export function useTurnActions(conversation: Conversation): TurnActions {
  const [sheet, setSheet] = useState<OpenSheet>();
  const addMistake = useAddMistake(conversation);
  const saveNotes = useSaveNotes(conversation);
  const running = useRef(new Set<string>());

  async function run(action: Action, turn: Turn): Promise<void> {
    if (action === "retry" || action === "regenerate")
      return conversation[action](turn.id);
    const isOnOnePage =
      turn.attachment?.pick || (turn.attachment?.pages ?? 1) === 1;
    if (action === "addMistake" && isOnOnePage) return addMistake(turn);
    const attachment = attachmentFor(conversation.turns, turn.id);
    if (action === "split" && attachment)
      return saveNotes(action, turn, { attachment });
    setSheet({ type: action, turn });
  }

  /** A second tap while the first is at work does nothing. */
  function act(action: Action, turnId: string): void {
    const turn = conversation.turns.find(({ id }) => id === turnId);
    const key = `${action} ${turnId}`;
    if (!turn || running.current.has(key)) return;
    running.current.add(key);
    void run(action, turn)
      .catch(showError)
      .finally(() => running.current.delete(key));
  }

  return { act, sheet, closeSheet: () => setSheet(undefined) };
}
