import { useChats } from "@/hooks/mentor/use-chats";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useAccount } from "@/hooks/sync/use-account";
import { useTranslation } from "@/hooks/ui/use-translation";
import { hideToast, showToast } from "@/lib/feedback/toast";
import type { Conversation } from "@/lib/mentor/conversation";
import { mistakesOf, type Which } from "@/lib/mentor/turn-mistakes";
import type { Turn } from "@/lib/mentor/turns";
import { addFromChat } from "@/lib/mistakes/add-from-chat";

/** False where the student has to say which question. */
type AddMistake = (turn: Turn, which?: Which) => Promise<boolean>;

export function useAddMistake(conversation: Conversation): AddMistake {
  const { t } = useTranslation(["mentor", "mistakes", "common"]);
  const account = useAccount();
  const { pages } = useChats();
  const { withdraw } = useMistakeEdits();

  function announce(ids: string[]): void {
    const count = ids.length;
    if (count === 0) return showToast({ text: t("mistakes:added.already") });
    showToast({
      text:
        count > 1
          ? t("mistakes:added.title", { count })
          : t("mistakes:added.fromChat"),
      action: { label: t("common:actions.undo"), onPress: () => withdraw(ids) },
    });
  }

  return async (turn, which) => {
    const waiting = { text: t("pick.finding") };
    if (turn.attachment && !turn.attachment.pick) showToast(waiting);
    const thread = conversation.state.getState();
    const questions = await mistakesOf(pages, thread, turn, which).finally(() =>
      hideToast(waiting),
    );
    if (questions.length === 0) return false;
    announce(await addFromChat(account, questions, new Date()));
    return true;
  };
}
