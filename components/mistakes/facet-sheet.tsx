import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { List } from "@/components/ui/list";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { View } from "@/components/ui/view";
import { useToday } from "@/hooks/study/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import {
  type Facet,
  facetLabel,
  type FacetValue,
  facetValues,
} from "@/lib/mistakes/facets";
import { filterMistakes, type MistakeFilter } from "@/shared/mistakes/filter";
import type { Mistake } from "@/shared/mistakes/mistake";
import { findSubject, findTopic } from "@/shared/syllabus/syllabus";

const ANY = "";
const LONG_LIST = 12;

interface FacetSheetProps {
  facet: Facet;
  mistakes: readonly Mistake[];
  filter: MistakeFilter;
  onChoose: (filter: MistakeFilter) => void;
  onClose: () => void;
}

/** Offers only values that would find something, each with how many. */
export function FacetSheet({
  facet,
  mistakes,
  filter,
  onChoose,
  onClose,
}: FacetSheetProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const format = useFormat();
  const today = useToday();
  // A topic belongs to one subject, so choosing a subject lets go of the topic.
  const topicId = facet === "subjectId" ? undefined : filter.topicId;
  const others = { ...filter, topicId, [facet]: undefined };
  const pool = filterMistakes(mistakes, others, today);
  const values = [
    { value: ANY, count: pool.length },
    ...facetValues(facet, pool, today),
  ];
  const isLong = values.length > LONG_LIST;

  function choice({ value, count }: FacetValue, key?: number): ReactElement {
    const isChosen = value === (filter[facet] ?? ANY);
    return (
      <Row
        key={key}
        role="radio"
        aria-checked={isChosen}
        title={value === ANY ? t("filters.all") : facetLabel(facet, value, t)}
        caption={findSubject(findTopic(value)?.subjectId ?? "")?.name}
        trailing={
          <Badge
            label={format.number(count)}
            tone={isChosen ? "primary" : "muted"}
            icon={isChosen ? "check" : undefined}
          />
        }
        onPress={() =>
          onChoose({ ...others, [facet]: value === ANY ? undefined : value })
        }
      />
    );
  }

  return (
    <Sheet
      visible
      title={t(`filters.${facet}`)}
      scroll={!isLong}
      onClose={onClose}
    >
      {isLong ? (
        <List
          items={values}
          rowHeight={58}
          keyOf={({ value }) => value}
          renderItem={choice}
        />
      ) : (
        <View className="-mx-4">{values.map(choice)}</View>
      )}
    </Sheet>
  );
}
