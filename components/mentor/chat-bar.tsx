import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ThreadSheet } from "@/components/mentor/thread-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { TopBar } from "@/components/ui/top-bar";
import type { Conversation } from "@/lib/mentor/conversation";

export function ChatBar({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation("mentor");
  const navigation = useNavigation();
  const title = useStore(conversation.state, (state) => state.title);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <TopBar
        title={title || t("title")}
        action={
          !!title && (
            <IconButton
              icon="more-vert"
              label={t("threads.options")}
              onPress={() => setEditing(true)}
            />
          )
        }
      />
      {isEditing && (
        <ThreadSheet
          thread={{ id: conversation.threadId, title }}
          onClose={() => setEditing(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}
