import { useNavigation } from "@react-navigation/native";
import { useAccount } from "@/hooks/sync/use-account";
import { useTranslation } from "@/hooks/ui/use-translation";
import { hideToast, showToast } from "@/lib/feedback/toast";
import type { Conversation } from "@/lib/mentor/conversation";
import { splitQuestions } from "@/lib/mentor/split-questions";
import { type Attachment, pagesOf, type Turn } from "@/lib/mentor/turns";
import { addNotes } from "@/lib/notebook/add-notes";

/** An existing page, the page that was sent in chat, or, with neither, a new one. */
export interface NotePlace {
  pageId?: string;
  attachment?: Attachment;
}

type SaveNotes = (
  how: "addNote" | "split",
  turn: Turn,
  place: NotePlace,
) => Promise<void>;

export function useSaveNotes(conversation: Conversation): SaveNotes {
  const { t } = useTranslation("mentor");
  const navigation = useNavigation();
  const account = useAccount();

  return async (how, { answer: { text } }, { pageId, attachment }) => {
    const notes =
      how === "split" ? splitQuestions(text) : [{ text, questionNumber: null }];
    const picked = attachment?.pick?.number ?? null;
    // Finding the questions on a page takes the server a moment.
    const waiting = { text: t("notes.placing") };
    if (attachment) showToast(waiting);
    const placedOn = await addNotes(account, {
      pageId,
      source: attachment && {
        ...attachment,
        pages: attachment.pick ? [attachment.pick.page] : pagesOf(attachment),
      },
      title: conversation.state.getState().title,
      notes: notes.map((note) => ({
        ...note,
        questionNumber: note.questionNumber ?? picked,
      })),
    }).finally(() => hideToast(waiting));

    const open = (): void => navigation.navigate("Page", { pageId: placedOn });
    if (how === "split" && navigation.isFocused()) open();
    else
      showToast({
        text: t("notes.added"),
        action: { label: t("notes.open"), onPress: open },
      });
  };
}
