import { type ReactElement, useState } from "react";
import { TopicSheet } from "@/components/mistakes/topic-sheet";
import { Chip, ChipRow } from "@/components/ui/chip";
import { useSetTopic } from "@/hooks/mistakes/use-set-topic";
import { useToday } from "@/hooks/study/use-today";
import { useWeek } from "@/hooks/study/use-week";
import { useTranslation } from "@/hooks/ui/use-translation";
import { topicName } from "@/lib/mistakes/labels";
import type { ResolvedItem } from "@/shared/mistakes/mistake";
import { findTopic } from "@/shared/syllabus/syllabus";

const MOST_CHIPS = 3;

/** The batch's topic. Without one, the last choice and today's topics are a tap away, within its subject if that is known. */
export function TopicChips({
  items,
}: {
  items: readonly ResolvedItem[];
}): ReactElement {
  const { t } = useTranslation("mistakes");
  const { recent, setTopic } = useSetTopic();
  const week = useWeek(useToday());
  const [isPicking, setPicking] = useState(false);
  const mistakeIds = items.map(({ id }) => id);
  const [first] = items;
  const current = first && topicName(first);
  const todays =
    week?.today.tasks.flatMap(({ topicId }) => topicId ?? []) ?? [];
  const offered = [...new Set([...recent.slice(0, 1), ...todays, ...recent])]
    .filter(
      (id) =>
        !first?.topicId &&
        (!first?.subjectId || findTopic(id)?.subjectId === first.subjectId),
    )
    .slice(0, MOST_CHIPS);
  return (
    <ChipRow>
      {offered.map((id) => (
        <Chip
          key={id}
          selected={false}
          label={topicName({ topicId: id, subjectId: id }) ?? id}
          onPress={() => setTopic(mistakeIds, id)}
        />
      ))}
      <Chip
        icon={current ? "edit" : "search"}
        selected={current ? true : undefined}
        label={current ?? t("chooseTopic")}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <TopicSheet mistakeIds={mistakeIds} onClose={() => setPicking(false)} />
      )}
    </ChipRow>
  );
}
