import { memo, type ReactElement, useDeferredValue, useMemo } from "react";
import { Icon } from "@/components/ui/icon";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useRecords } from "@/hooks/sync/use-records";
import { useTranslation } from "@/hooks/ui/use-translation";
import { type Streak, streakOf } from "@/shared/study/streak";
import type { Day } from "@/shared/time/day";

/** Counts over the whole study log, after the tick that changed it is drawn. */
export function StreakBadge({ today }: { today: Day }): ReactElement {
  const logs = useDeferredValue(useRecords("studyLog"));
  const streak = useMemo(() => logs && streakOf(logs, today), [logs, today]);
  return <Flame today={today} streak={streak} />;
}

/** The flame is lit once today counts. */
const Flame = memo(function Flame({
  today,
  streak,
}: {
  today: Day;
  streak?: Streak;
}): ReactElement {
  const { t } = useTranslation(["study", "common"]);
  const isLit = streak?.lastStudyDate === today;
  return (
    <View
      accessible
      role="img"
      aria-label={
        streak
          ? t("streak.label", { days: streak.streak })
          : t("common:loading")
      }
      className="overflow-hidden rounded-[14px] border border-amber/40 bg-background"
    >
      <View className="min-w-20 items-center bg-amber/10 px-2.5 py-2">
        <View className="min-h-7 flex-row items-center gap-0.5">
          <Icon
            name="local-fire-department"
            color={isLit ? "amber" : "outline"}
          />
          {streak ? (
            <Text variant="figure" color="warning">
              {streak.streak}
            </Text>
          ) : (
            <Skeleton className="w-4" />
          )}
        </View>
        <Text variant="tiny" color="warning">
          {t("streak.unit")}
        </Text>
      </View>
    </View>
  );
});
