import { memo, type ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { budgetOn } from "@/shared/plan/calendar";
import { type Week, type WeekDay, weekGoal } from "@/shared/plan/week";
import type { Profile } from "@/shared/study/records";

export const WeekCard = memo(function WeekCard({
  week,
  profile,
}: {
  week: Week;
  profile: Profile;
}): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const { minutes, questionsSolved } = week.studied;
  const goal = weekGoal(week, profile);
  const share = Math.min(1, minutes / Math.max(1, goal));
  return (
    <Section
      dot
      title={t("week.title")}
      trailing={
        <Text variant="label" color="muted">
          {t("week.questions", { count: questionsSolved })}
        </Text>
      }
    >
      <Card>
        <View className="flex-row items-baseline gap-2">
          <Text color="muted" className="flex-1 leading-[28px]">
            <Text variant="figure">{format.duration(minutes)}</Text>{" "}
            {t("week.ofGoal", { goal: format.duration(goal) })}
          </Text>
          <Text variant="heading" color={share < 1 ? "primary" : "success"}>
            {format.percent(share)}
          </Text>
        </View>
        <ProgressBar
          value={share}
          label={t("week.progress")}
          color={share < 1 ? "primary" : "green"}
        />
        <View className="mt-1 flex-row gap-2">
          {week.days.map((day) => (
            <DayBar
              key={day.date}
              day={day}
              goal={budgetOn(profile, day.date)}
              isToday={day === week.today}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
});

function DayBar({
  day,
  goal,
  isToday,
}: {
  day: WeekDay;
  goal: number;
  isToday: boolean;
}): ReactElement {
  const format = useFormat();
  const { minutes } = day.studied;
  const percent = Math.min(100, (minutes * 100) / Math.max(1, goal));
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.date(day.date, "weekday")}: ${format.duration(minutes)}`}
      className="flex-1 items-center gap-1.5"
    >
      <View className="h-11 w-full max-w-9 justify-end overflow-hidden rounded-lg bg-primary/10">
        <View
          className={isToday ? "bg-primary" : "bg-primary/60"}
          style={{ height: `${percent}%` }}
        />
      </View>
      <Text
        variant="tiny"
        color={isToday ? "primary" : "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {format.date(day.date, "weekdayShort")}
      </Text>
    </View>
  );
}
