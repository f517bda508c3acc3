import type { ReactElement } from "react";
import { RichText } from "@/components/formulas/rich-text";
import { aboutLooks } from "@/components/mentor/about-looks";
import { CropPicture } from "@/components/mistakes/crop-picture";
import { taskLook } from "@/components/plan/task-look";
import { Row, RowGroup } from "@/components/ui/row";
import { View } from "@/components/ui/view";
import { useAboutMistake } from "@/hooks/mentor/use-about-mistake";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { topicNameOf } from "@/shared/mentor/about";
import type { About } from "@/shared/mentor/messages";
import type { Work } from "@/shared/plan/task";
import { findTopic } from "@/shared/syllabus/syllabus";

const PICTURE_HEIGHT = 200;

function MistakeCard({ about }: { about: About }): ReactElement | null {
  const { t } = useTranslation("mentor");
  const mistake = useAboutMistake(about);
  if (!mistake) return null;
  const { pictures, covers, questionText, answer, topicId } = mistake;
  const picture = pictures.at(-1);
  return (
    <RowGroup>
      <Row
        {...aboutLooks.mistake}
        title={findTopic(topicId ?? "")?.name ?? t("about.mistake")}
        caption={answer ? t("about.storedAnswer", { answer }) : undefined}
      />
      {picture && (
        <View className="items-center bg-paper p-2">
          <View
            className="w-full"
            style={{ maxWidth: PICTURE_HEIGHT * picture.aspect }}
          >
            <CropPicture picture={picture} covers={covers} />
          </View>
        </View>
      )}
      {!picture && !!questionText && (
        <View className="p-3">
          <RichText text={questionText} size="body" />
        </View>
      )}
    </RowGroup>
  );
}

function TaskCard({ task }: { task: Work }): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const { title, source, detail } = taskLook(task, t);
  const facts = [source, detail, format.duration(task.minutes)];
  return (
    <RowGroup>
      <Row
        {...aboutLooks.task}
        title={title}
        caption={facts.filter(Boolean).join(" · ")}
      />
    </RowGroup>
  );
}

/** What the chat was opened from. */
export function AboutCard({ about }: { about: About }): ReactElement | null {
  const { t } = useTranslation("mentor");
  if (about.type === "mistake") return <MistakeCard about={about} />;
  if (about.type === "task") return <TaskCard task={about} />;
  const title = topicNameOf(about);
  return title ? (
    <RowGroup>
      <Row {...aboutLooks.topic} title={title} caption={t("about.topic")} />
    </RowGroup>
  ) : null;
}
