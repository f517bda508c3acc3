import { type ReactElement, useState } from "react";
import { TextInput } from "react-native";
import { useStore } from "zustand";
import { DraftAttachment } from "@/components/mentor/draft-attachment";
import { ModelNotice } from "@/components/mentor/model-notice";
import { Chip, ChipRow } from "@/components/ui/chip";
import { classNames } from "@/components/ui/class-names";
import { FIELD_TEXT } from "@/components/ui/field-frame";
import { IconButton } from "@/components/ui/icon-button";
import { ErrorNotice } from "@/components/ui/notice";
import { View } from "@/components/ui/view";
import { useMediaPicker } from "@/hooks/media/use-media-picker";
import type { Chat } from "@/hooks/mentor/use-chat";
import { useColors } from "@/hooks/ui/use-colors";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError } from "@/lib/feedback/toast";
import type { MediaSource } from "@/lib/media/media";
import { isSendKey } from "@/lib/mentor/send-key";

const SOURCES = [
  { source: "camera", icon: "photo-camera" },
  { source: "gallery", icon: "photo-library" },
  { source: "pdf", icon: "picture-as-pdf" },
] as const;

export function Composer({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation("mentor");
  const colors = useColors();
  const picker = useMediaPicker();
  const { conversation, draft } = chat;
  const { text, attachment, upload, isSending, error } = useStore(draft.state);
  const streamingId = useStore(
    conversation.state,
    ({ turns }) =>
      turns.findLast(({ answer }) => answer.status === "streaming")?.id,
  );
  const [showsSources, setShowsSources] = useState(false);
  const hasFile = !!(attachment ?? upload);
  const canSend =
    (text.trim() !== "" || hasFile) && !isSending && !picker.isPreparing;

  async function attachFrom(source: MediaSource): Promise<void> {
    setShowsSources(false);
    const media = await picker.pick(source);
    if (media) draft.attach(media);
  }

  function send(): void {
    if (canSend && !conversation.isBusy) chat.sendDraft();
  }

  return (
    <>
      {error ? <ErrorNotice error={error} /> : <ModelNotice />}
      {(hasFile || picker.isPreparing) && <DraftAttachment draft={draft} />}
      {showsSources && (
        <ChipRow>
          {SOURCES.map(({ source, icon }) => (
            <Chip
              key={source}
              icon={icon}
              label={t(`composer.${source}`)}
              onPress={() => void attachFrom(source)}
            />
          ))}
        </ChipRow>
      )}
      <View className="flex-row items-end rounded-[28px] border border-outline bg-surface p-1 web:focus-within:border-primary">
        <IconButton
          icon={showsSources ? "close" : "add-photo-alternate"}
          color="primary"
          label={t("composer.attach")}
          aria-expanded={showsSources}
          onPress={() => setShowsSources(!showsSources)}
        />
        <TextInput
          multiline
          aria-label={t("composer.label")}
          placeholder={t(
            hasFile ? "composer.placeholderWithFile" : "composer.placeholder",
          )}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={(typed) => draft.write(typed)}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            send();
          }}
          className={classNames(
            FIELD_TEXT,
            "max-h-32 min-h-11 px-1 py-[11px] leading-[22px] web:[field-sizing:content]",
          )}
        />
        {streamingId ? (
          <IconButton
            icon="stop"
            variant="filled"
            label={t("composer.stop")}
            onPress={() => void conversation.stop(streamingId).catch(showError)}
          />
        ) : (
          <IconButton
            icon="arrow-upward"
            variant="filled"
            feedback="action"
            label={t("composer.send")}
            disabled={!canSend}
            onPress={send}
          />
        )}
      </View>
    </>
  );
}
