import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { CauseChips } from "@/components/mistakes/cause-chips";
import { MentorNote } from "@/components/mistakes/mentor-note";
import { NoteField } from "@/components/mistakes/note-field";
import { OptionRow } from "@/components/mistakes/option-row";
import { QuestionView } from "@/components/mistakes/question-view";
import { StateBadge } from "@/components/mistakes/state-badge";
import { TopicSheet } from "@/components/mistakes/topic-sheet";
import { subjectLook } from "@/components/study/subject-look";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useToday } from "@/hooks/study/use-today";
import { useRecord } from "@/hooks/sync/use-records";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { sourceLine, topicName } from "@/lib/mistakes/labels";
import type { Mistake } from "@/shared/mistakes/mistake";
import { stateOf } from "@/shared/mistakes/state";
import { findSubject } from "@/shared/syllabus/syllabus";

interface Props {
  mistake: Mistake;
}

export function MistakeDetails({ mistake }: Props): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  return (
    <>
      <View className="gap-3">
        <QuestionView mistake={mistake} />
        <Standing mistake={mistake} />
        <TopicRow mistake={mistake} />
      </View>
      <Section title={t("rightOption")}>
        <OptionRow
          label={t("rightOption")}
          value={mistake.answer}
          onChange={(answer) => edit([mistake.id], { answer })}
        />
      </Section>
      <CauseChips mistake={mistake} />
      <NoteField mistake={mistake} />
      <MentorNote text={mistake.mentorNote} />
      <Actions mistake={mistake} />
    </>
  );
}

function Standing({ mistake }: Props): ReactElement {
  const { t } = useTranslation("mistakes");
  const format = useFormat();
  const state = stateOf(mistake, useToday());
  const { due, attempts } = mistake;
  const right = attempts.filter(({ correct }) => correct).length;
  const facts = [
    state === "learning" &&
      due &&
      t("item.comesBack", { date: format.date(due, "short") }),
    attempts.length > 0 &&
      t("item.record", { right, wrong: attempts.length - right }),
  ];
  return (
    <View className="flex-row items-center gap-2.5">
      <StateBadge state={state} />
      <Text variant="caption" className="flex-1">
        {facts.filter(Boolean).join("\n")}
      </Text>
    </View>
  );
}

function TopicRow({ mistake }: Props): ReactElement {
  const { t } = useTranslation("mistakes");
  const [isPicking, setPicking] = useState(false);
  const { id, subjectId, topicId } = mistake;
  return (
    <>
      <RowGroup>
        <Row
          {...(subjectId ? subjectLook(subjectId) : { icon: "label-outline" })}
          title={topicName(mistake) ?? t("chooseTopic")}
          caption={
            topicId && subjectId ? findSubject(subjectId)?.name : undefined
          }
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <TopicSheet mistakeIds={[id]} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

function Actions({ mistake }: Props): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  const { edit } = useMistakeEdits();
  const { id: mistakeId } = mistake;
  const page = useRecord("notebookPage", mistake.pageId ?? mistakeId);
  return (
    <RowGroup>
      <Row
        icon="auto-awesome"
        tone="secondary"
        title={t("askMentor")}
        onPress={() =>
          navigation.navigate("Conversation", {
            about: { type: "mistake", mistakeId },
          })
        }
      />
      {mistake.pictures.length > 0 && (
        <Row
          icon="format-paint"
          tone="teal"
          title={t("picture.cover")}
          onPress={() =>
            navigation.navigate("MistakePicture", { mistakeId, tool: "cover" })
          }
        />
      )}
      {page && (
        <Row
          icon="description"
          tone="sky"
          title={t(mistake.pin ? "item.drawBox" : "item.openPage")}
          caption={sourceLine(mistake, t)}
          onPress={() =>
            navigation.navigate("Page", {
              pageId: page.id,
              questionId: mistakeId,
            })
          }
        />
      )}
      <SwitchRow
        icon="done-all"
        tone="success"
        title={t("item.reviewed")}
        caption={t("item.reviewedHint")}
        value={mistake.reviewed}
        onChange={(reviewed) => edit([mistakeId], { reviewed })}
      />
    </RowGroup>
  );
}
