import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { PlanDay } from "@/components/plan/plan-day";
import { Button } from "@/components/ui/button";
import { Figures } from "@/components/ui/figures";
import { Row, RowGroup } from "@/components/ui/row";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { weekdayModes } from "@/shared/plan/calendar";
import { type Week, weekGoal } from "@/shared/plan/week";
import type { Profile } from "@/shared/study/records";
import { weekdayOf } from "@/shared/time/day";

/** The week's figures, then its days. Those gone by are folded away, so that today comes first. */
export function PlanDays({
  week,
  profile,
}: {
  week: Week;
  profile: Profile;
}): ReactElement {
  const { t } = useTranslation(["study", "common"]);
  const navigation = useNavigation();
  const format = useFormat();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const days = week.days.filter(({ tasks }) => tasks.length > 0);
  const shown = days.filter(
    ({ date }) => showsEarlier || date >= week.today.date,
  );
  const tasks = days.flatMap((day) => day.tasks);
  // "14 h 30 min" is too wide for a figure on a small phone.
  const inHours = (minutes: number): string =>
    minutes < 60 || minutes % 60 === 0
      ? format.duration(minutes)
      : t("common:units.hours", { hours: format.number(minutes / 60, 1) });
  return (
    <>
      <Figures
        items={[
          {
            label: t("plan.tasksDone"),
            value: `${tasks.filter(({ done }) => done).length}/${tasks.length}`,
          },
          {
            label: t("plan.studied"),
            value: inHours(week.studied.minutes),
          },
          {
            label: t("plan.goal"),
            value: inHours(weekGoal(week, profile)),
          },
        ]}
      />
      {shown.length < days.length && (
        <Button
          compact
          variant="plain"
          icon="history"
          label={t("plan.earlier")}
          className="-my-3"
          onPress={() => setShowsEarlier(true)}
        />
      )}
      {shown.map((day) => (
        <PlanDay
          key={day.date}
          day={day}
          mode={weekdayModes(profile)[weekdayOf(day.date)]!}
          isToday={day === week.today}
        />
      ))}
      <RowGroup>
        <Row
          icon="tune"
          title={t("plan.shape")}
          caption={t("plan.shapeHint")}
          onPress={() => navigation.navigate("ExamSettings", { part: "time" })}
        />
      </RowGroup>
    </>
  );
}
