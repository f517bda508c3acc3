import { useTranslation } from "react-i18next";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useAccount } from "@/hooks/sync/use-account";
import { showError, showToast } from "@/lib/feedback/toast";
import { addFromChat, type ChatQuestion } from "@/lib/mistakes/add-from-chat";

/** Says how it went, with Undo. */
export function useAddChatMistake(): (question: ChatQuestion) => Promise<void> {
  const { t } = useTranslation(["mistakes", "common"]);
  const account = useAccount();
  const { withdraw } = useMistakeEdits();
  return async (question) => {
    try {
      if (!(await addFromChat(account, question, new Date()))) {
        return showToast({ text: t("added.already") });
      }
      const onPress = (): void => withdraw([question.messageId]);
      showToast({
        text: t("added.fromChat"),
        action: { label: t("common:actions.undo"), onPress },
      });
    } catch (error) {
      showError(error);
    }
  };
}
