import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { ThreadSheet } from "@/components/mentor/thread-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { TopBar } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Conversation } from "@/lib/mentor/conversation";

interface ChatBarProps {
  conversation: Conversation;
  onLeave: () => void;
}

export function ChatBar({ conversation, onLeave }: ChatBarProps): ReactElement {
  const { t } = useTranslation("mentor");
  const title = useStore(conversation.state, (state) => state.title);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <TopBar
        title={title || t("title")}
        onBack={onLeave}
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
          onDeleted={onLeave}
        />
      )}
    </>
  );
}
