import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { attachmentName } from "@/components/mentor/attachment-name";
import { Picture } from "@/components/mentor/picture";
import { QuestionPicker } from "@/components/mentor/question-picker";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useQuestionsOn } from "@/hooks/mentor/use-attachment";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Draft } from "@/lib/mentor/draft";
import type { PickedQuestion } from "@/shared/mentor/messages";

/** The file that will go with the message: its preview, its upload, and the choice of one question on it. */
export function DraftAttachment({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation("mentor");
  const attachment = useStore(draft.state, (state) => state.attachment);
  const upload = useStore(draft.state, (state) => state.upload);
  const hasPages = !!attachment && attachment.pages > 1;
  const count =
    useQuestionsOn(hasPages ? null : attachment, 1).data?.length ?? 0;
  const [isPicking, setPicking] = useState(false);
  const media = upload?.media;

  function name(): string {
    if (attachment) return attachmentName(t, attachment);
    if (!media) return t("attachment.preparing");
    return media.kind === "pdf" ? media.name : t("attachment.photo");
  }

  function choose(pick: PickedQuestion | null): void {
    draft.setAttachment(attachment && { ...attachment, pick });
    setPicking(false);
  }

  return (
    <Card className="flex-row items-center gap-0 p-2 pr-0">
      <View className="h-14 w-14 items-center justify-center">
        <Picture
          attachment={attachment}
          localUri={media?.kind === "image" ? media.uri : undefined}
          maxHeight={56}
        />
      </View>
      <View className="flex-1 gap-1 px-2.5">
        <Text variant="strong" numberOfLines={1}>
          {name()}
        </Text>
        {upload &&
          (upload.progress === null ? (
            <Text variant="caption">{t("attachment.notSent")}</Text>
          ) : (
            <ProgressBar
              value={upload.progress}
              label={t("attachment.uploading")}
            />
          ))}
        {count > 1 && (
          <Text variant="caption">{t("pick.found", { count })}</Text>
        )}
      </View>
      {(hasPages || count > 1) && (
        <Button
          compact
          variant="tinted"
          label={t(attachment?.pick ? "pick.change" : "pick.open")}
          onPress={() => setPicking(true)}
        />
      )}
      <IconButton
        icon="close"
        color="muted"
        label={t("attachment.remove")}
        onPress={() => draft.setAttachment(null)}
      />
      {isPicking && attachment && (
        <QuestionPicker
          attachment={attachment}
          onClose={() => setPicking(false)}
          onPick={choose}
          otherwise={{ label: t("pick.all"), onPress: () => choose(null) }}
        />
      )}
    </Card>
  );
}
