import { type ReactElement, useState } from "react";
import { TaskRow } from "@/components/plan/task-row";
import { Button } from "@/components/ui/button";
import { loadLater } from "@/components/ui/load-later";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Week } from "@/shared/plan/week";
import { totalMinutes } from "@/shared/study/totals";

const PullTopicSheet = loadLater(
  async () => (await import("./pull-topic-sheet")).PullTopicSheet,
);

export function TodaysTasks({
  week,
}: {
  week: Week | undefined;
}): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const [isPulling, setIsPulling] = useState(false);
  if (!week?.isPlanned) {
    return (
      <Section dot title={t("home.tasks")}>
        <SkeletonList rows={3} />
      </Section>
    );
  }

  const { tasks } = week.today;
  const open = tasks.filter(({ done }) => !done);
  const tally = `${tasks.length - open.length}/${tasks.length}`;
  const timeLeft = t("home.timeLeft", {
    duration: format.duration(totalMinutes(open)),
  });
  return (
    <Section
      dot
      title={t("home.tasks")}
      trailing={
        <Text variant="label" color={open.length > 0 ? "muted" : "success"}>
          {open.length > 0 ? timeLeft : tally}
        </Text>
      }
    >
      <View role="group" aria-label={t("home.tasks")}>
        <RowGroup>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
          <Button
            compact
            variant="plain"
            icon="add"
            label={t("home.pull")}
            onPress={() => setIsPulling(true)}
          />
        </RowGroup>
      </View>
      {tasks.length > 0 && open.length === 0 && (
        <Notice
          tone="success"
          icon="celebration"
          title={t("home.allDone")}
          message={t("home.allDoneHint")}
        />
      )}
      {isPulling && <PullTopicSheet onClose={() => setIsPulling(false)} />}
    </Section>
  );
}
