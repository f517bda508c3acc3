import type { ReactElement } from "react";
import { AnswerSheet } from "@/components/mentor/answer-sheet";
import { attachmentName } from "@/components/mentor/attachment-name";
import { PagePicker } from "@/components/mentor/page-picker";
import { Picture } from "@/components/mentor/picture";
import { QuestionPicker } from "@/components/mentor/question-picker";
import { Sheet } from "@/components/ui/sheet";
import { useAddMistake } from "@/hooks/mentor/use-add-mistake";
import { useSaveNotes } from "@/hooks/mentor/use-save-notes";
import type { OpenSheet } from "@/hooks/mentor/use-turn-actions";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError } from "@/lib/feedback/toast";
import type { Conversation } from "@/lib/mentor/conversation";
import { attachmentFor, pagesOf } from "@/lib/mentor/turns";
import type { PickedQuestion } from "@/shared/mentor/messages";
import { WHOLE } from "@/shared/mistakes/picture";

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
  const addMistake = useAddMistake(conversation);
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
  if (type === "addNote" || type === "split") {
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
  if (!attachment) return null;
  if (type === "pickMistake") {
    const add = (pick: PickedQuestion): void => {
      onClose();
      addMistake(turn, pick).catch(showError);
    };
    return (
      <QuestionPicker
        attachment={attachment}
        onClose={onClose}
        onPick={add}
        otherwise={{
          label: t("pick.addPage"),
          onPress: (page) => add({ page, box: WHOLE }),
        }}
      />
    );
  }
  return (
    <Sheet visible title={attachmentName(t, attachment)} onClose={onClose}>
      {attachment.pick ? (
        <Picture attachment={attachment} />
      ) : (
        pagesOf(attachment).map((page) => (
          <Picture key={page} attachment={attachment} page={page} />
        ))
      )}
    </Sheet>
  );
}
