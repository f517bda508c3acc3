import type { ReactElement } from "react";
import { TaskPreview, TaskRow } from "@/components/plan/task-row";
import { Badge } from "@/components/ui/badge";
import { RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { WeekDay } from "@/shared/plan/week";
import type { DayMode } from "@/shared/study/records";
import { totalMinutes } from "@/shared/study/totals";

interface PlanDayProps {
  day: WeekDay;
  mode: DayMode;
  isToday: boolean;
}

export function PlanDay({
  day: { date, tasks },
  mode,
  isToday,
}: PlanDayProps): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const weekday = format.date(date, "weekday");
  const Task = isToday ? TaskRow : TaskPreview;
  return (
    <View role="group" aria-label={weekday} className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text role="heading" aria-level={2} variant="heading">
          {weekday}
        </Text>
        {isToday ? (
          <Badge label={t("log.today")} />
        ) : (
          <Text color="muted">{format.date(date, "short")}</Text>
        )}
        {mode !== "full" && (
          <Badge tone="secondary" label={t(`mode.${mode}`)} />
        )}
        <Text variant="label" color="muted" className="grow text-right">
          {format.duration(totalMinutes(tasks))}
        </Text>
      </View>
      <RowGroup>
        {tasks.map((task) => (
          <Task key={task.id} task={task} />
        ))}
      </RowGroup>
    </View>
  );
}
