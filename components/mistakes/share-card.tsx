import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useMistakeSummary } from "@/hooks/mistakes/use-mistake-summary";
import { useExam } from "@/hooks/mistakes/use-exam";
import { useToday } from "@/hooks/study/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { dailyShare, minutesFor } from "@/shared/mistakes/share";

/** Today's share, and the way into solving it. */
export function ShareCard(): ReactElement | null {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { dailyMinutes } = useExam();
  const summary = useMistakeSummary();
  if (!summary) return null;

  const { total, left } = dailyShare(summary, today, dailyMinutes);
  const [nextDue] = Object.keys(summary.dueByDay).sort();
  const isDue = nextDue !== undefined && nextDue <= today;

  function caption(): string {
    if (left > 0)
      return t("share.about", { duration: format.duration(minutesFor(left)) });
    if (isDue) return t("share.waiting");
    return nextDue
      ? t("share.next", { date: format.date(nextDue, "withWeekday") })
      : t("share.allClosed");
  }

  return (
    <Card
      tint={left > 0 ? "primary" : undefined}
      className="flex-row items-center p-3"
    >
      {!isDue && <IconTile icon="task-alt" tone="success" />}
      <View className="flex-1 pl-1">
        <Text variant="heading">
          {left > 0
            ? t("share.left", { count: left })
            : t(total > 0 ? "share.done" : "share.none")}
        </Text>
        <Text variant="caption">{caption()}</Text>
      </View>
      {isDue && (
        <Button
          compact
          icon="replay"
          variant={left > 0 ? "primary" : "tinted"}
          label={t(left > 0 ? "solve.title" : "share.more")}
          onPress={() => navigation.navigate("SolveAgain", {})}
        />
      )}
    </Card>
  );
}
