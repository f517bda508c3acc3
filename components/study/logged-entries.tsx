import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useRecords } from "@/hooks/sync/use-records";
import { useStore } from "@/hooks/sync/use-store";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import type { Stored } from "@/shared/sync/kinds";
import { type Day, weekStartOf } from "@/shared/time/day";

/** What the student logged by hand on a day, to take back a slip. */
export function LoggedEntries({ date }: { date: Day }): ReactNode {
  const { t } = useTranslation(["study", "common"]);
  const format = useFormat();
  const store = useStore();
  const entries = (useRecords("studyLog", weekStartOf(date)) ?? [])
    .filter((log) => log.date === date && !log.task && !log.source)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  if (entries.length === 0) return null;

  const remove = (log: Stored<"studyLog">): void => {
    void store.remove("studyLog", log.id);
    showToast({
      text: t("log.removed"),
      action: {
        label: t("common:actions.undo"),
        onPress: () => void store.put("studyLog", log.id, log),
      },
    });
  };

  return (
    <Section title={t("log.entries")}>
      <RowGroup>
        {entries.map((log) => {
          const duration = format.duration(log.minutes);
          return (
            <Row
              key={log.id}
              icon="schedule"
              tone="success"
              title={duration}
              caption={
                log.questionsSolved > 0
                  ? t("week.questions", { count: log.questionsSolved })
                  : undefined
              }
              trailing={
                <IconButton
                  icon="delete-outline"
                  color="muted"
                  label={t("log.remove", { duration })}
                  onPress={() => remove(log)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
