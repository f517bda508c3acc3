import { memo, type ReactElement } from "react";
import { StreakBadge } from "@/components/study/streak-badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Profile } from "@/shared/study/records";
import { daysLeft, isExamDay } from "@/shared/study/today";
import type { Day } from "@/shared/time/day";

interface CountdownCardProps {
  profile: Profile;
  today: Day;
}

export const CountdownCard = memo(function CountdownCard({
  profile,
  today,
}: CountdownCardProps): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const count = daysLeft(profile, today);
  const arrived = isExamDay(profile, today)
    ? t("countdown.examDay")
    : t("countdown.over");
  return (
    <Card
      tint="primary"
      className="flex-row items-center gap-2 rounded-[20px] py-3 pr-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="muted">
          {profile.examType} · {format.date(profile.examDate)}
        </Text>
        <Text variant="hero" color="primary">
          {count > 0 ? t("countdown.daysLeft", { count }) : arrived}
        </Text>
      </View>
      <StreakBadge today={today} />
    </Card>
  );
});
