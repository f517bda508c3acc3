import { useRef, useState } from "react";
import { useAddMistake } from "@/hooks/mentor/use-add-mistake";
import { useSaveNotes } from "@/hooks/mentor/use-save-notes";
import { showError } from "@/lib/feedback/toast";
import type { Conversation } from "@/lib/mentor/conversation";
import { attachmentFor, type Turn } from "@/lib/mentor/turns";

export interface OpenSheet {
  type: "view" | "more" | "addNote" | "split" | "pickMistake";
  turn: Turn;
}

type Action = OpenSheet["type"] | "retry" | "regenerate" | "addMistake";
/** `question` narrows the action to one printed number. */
export type Act = (action: Action, turnId: string, question?: number) => void;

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

  async function run(
    action: Action,
    turn: Turn,
    question?: number,
  ): Promise<void> {
    if (action === "retry" || action === "regenerate")
      return conversation[action](turn.id);
    if (action === "addMistake") {
      if (!(await addMistake(turn, question)))
        setSheet({ type: "pickMistake", turn });
      return;
    }
    const attachment = attachmentFor(conversation.turns, turn.id);
    if (action === "split" && attachment)
      return saveNotes(action, turn, { attachment });
    setSheet({ type: action, turn });
  }

  /** A second tap while the first is at work does nothing. */
  function act(action: Action, turnId: string, question?: number): void {
    const turn = conversation.turns.find(({ id }) => id === turnId);
    const key = `${action} ${turnId} ${question}`;
    if (!turn || running.current.has(key)) return;
    running.current.add(key);
    void run(action, turn, question)
      .catch(showError)
      .finally(() => running.current.delete(key));
  }

  return { act, sheet, closeSheet: () => setSheet(undefined) };
}
