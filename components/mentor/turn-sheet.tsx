import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AnswerSheet } from "@/components/mentor/answer-sheet";
import { attachmentName } from "@/components/mentor/attachment-name";
import { PagePicker } from "@/components/mentor/page-picker";
import { Picture } from "@/components/mentor/picture";
import { Sheet } from "@/components/ui/sheet";
import { useSaveNotes } from "@/hooks/mentor/use-save-notes";
import type { OpenSheet } from "@/hooks/mentor/use-turn-actions";
import { showError } from "@/lib/feedback/toast";
import type { Conversation } from "@/lib/mentor/conversation";
import { attachmentFor } from "@/lib/mentor/turns";

interface TurnSheetProps {
  conversation: Conversation;
  sheet: OpenSheet;
  onClose: () => void;
}

export function TurnSheet({
  conversation,
  sheet: { type, turn },
  onClose,
}: TurnSheetProps): ReactElement | null {
  const { t } = useTranslation("mentor");
  const saveNotes = useSaveNotes(conversation);
  const attachment = attachmentFor(conversation.turns, turn.id);

  if (type === "more") {
    return (
      <AnswerSheet
        answer={turn.answer}
        onReport={(report) => conversation.report(turn.id, report)}
        onClose={onClose}
      />
    );
  }
  if (type === "view") {
    return (
      attachment && (
        <Sheet visible title={attachmentName(t, attachment)} onClose={onClose}>
          <Picture attachment={attachment} />
        </Sheet>
      )
    );
  }
  return (
    <PagePicker
      attachment={attachment}
      onClose={onClose}
      onPick={(place) => {
        onClose();
        saveNotes(type, turn, place).catch(showError);
      }}
    />
  );
}
