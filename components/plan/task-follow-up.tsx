import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useMistakeSummary } from "@/hooks/mistakes/use-mistake-summary";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { countQuestions } from "@/lib/study/log";
import type { AgendaTask } from "@/shared/plan/agenda";
import { activityOf, likelyQuestionCounts, paperOf } from "@/shared/plan/task";
import { findSubject } from "@/shared/syllabus/syllabus";

const UNDER_TITLE = "-mt-2 items-start pb-2 pl-[52px] pr-2";

/** What a task leads to: a count of questions, a mock exam's result, or its mistakes. */
export function TaskFollowUp({ task }: { task: AgendaTask }): ReactNode {
  const { topicId, covers = "", kind, done } = task;
  const activity = activityOf(task);
  if (activity === "mock") return done && <EnterResult covers={covers} />;
  if (activity === "recap") return <OpenMistakes of={{ subjectId: covers }} />;
  if (topicId && kind === "review") return <OpenMistakes of={{ topicId }} />;
  return kind === "practice" && done && <QuestionCounts task={task} />;
}

function QuestionCounts({ task }: { task: AgendaTask }): ReactElement {
  const { t } = useTranslation("study");
  const store = useStore();
  return (
    <View
      role="radiogroup"
      aria-label={t("task.howMany")}
      className={`${UNDER_TITLE} pt-1`}
    >
      <Text variant="tiny" color="muted">
        {t("task.howMany")}
      </Text>
      <ChipRow>
        {likelyQuestionCounts(task.minutes).map((count) => {
          const isChosen = count === task.questionsSolved;
          return (
            <Chip
              key={count}
              label={String(count)}
              selected={isChosen}
              onPress={() =>
                void countQuestions(store, task.id, isChosen ? 0 : count)
              }
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

function EnterResult({ covers }: { covers: string }): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  return (
    <View className={UNDER_TITLE}>
      <Chip
        icon="edit"
        label={t("task.enterResult")}
        onPress={() =>
          navigation.navigate("NewMock", { paper: paperOf(covers)?.id })
        }
      />
    </View>
  );
}

function OpenMistakes({
  of,
}: {
  of: { topicId: string } | { subjectId: string };
}): ReactNode {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  const open = useMistakeSummary()?.openByTopic ?? {};
  const topicIds =
    "topicId" in of
      ? [of.topicId]
      : (findSubject(of.subjectId)?.topics ?? []).map(({ id }) => id);
  const count = topicIds.reduce((total, id) => total + (open[id] ?? 0), 0);
  if (count === 0) return null;
  return (
    <View className={UNDER_TITLE}>
      <Chip
        icon="replay"
        label={t("task.openMistakes", { count })}
        onPress={() => navigation.navigate("Mistakes", of)}
      />
    </View>
  );
}
