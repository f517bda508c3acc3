import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RichText } from "@/components/formulas/rich-text";
import { aboutLooks } from "@/components/mentor/about-looks";
import { Picture } from "@/components/mentor/picture";
import { Row, RowGroup } from "@/components/ui/row";
import { useRecord } from "@/hooks/sync/use-records";
import { useFormat } from "@/hooks/ui/use-format";
import { topicNameOf } from "@/lib/mentor/starters";
import type { About } from "@/shared/mentor/messages";
import { resolveItem } from "@/shared/mistakes/mistake";

function MistakeCard({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation("mentor");
  const item = useRecord("mistakeItem", id);
  const crop = useRecord("mistakeCrop", id);
  if (!item) return null;
  const { imagePath, questionText, answer, topicId } = resolveItem(item, crop);
  return (
    <RowGroup>
      <Row
        {...aboutLooks.mistake}
        title={topicNameOf({ topicId }) ?? t("about.mistake")}
        caption={answer ? t("about.storedAnswer", { answer }) : undefined}
      />
      {!!(imagePath || questionText) && (
        <View className={imagePath ? "items-center p-3" : "p-3"}>
          {imagePath ? (
            <Picture
              attachment={{
                fileId: imagePath,
                type: "image",
                pages: 1,
                pick: null,
              }}
              maxHeight={200}
            />
          ) : (
            <RichText text={questionText} size="body" />
          )}
        </View>
      )}
    </RowGroup>
  );
}

/** What the chat was opened from. */
export function AboutCard({ about }: { about: About }): ReactElement {
  const { t } = useTranslation("mentor");
  const format = useFormat();
  if (about.type === "mistake") return <MistakeCard id={about.mistakeId} />;
  return (
    <RowGroup>
      <Row
        {...aboutLooks[about.type]}
        title={topicNameOf(about) ?? t("about.task")}
        caption={
          about.type === "task"
            ? t(`about.${about.kind}`, {
                duration: format.duration(about.minutes),
              })
            : t("about.topic")
        }
      />
    </RowGroup>
  );
}
