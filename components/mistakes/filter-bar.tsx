import { type ReactElement, useState, useTransition } from "react";
import { ChartSheet } from "@/components/mistakes/chart-sheet";
import { FacetSheet } from "@/components/mistakes/facet-sheet";
import { Chip, ChipRow } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";
import { type Facet, facetLabel, facets } from "@/lib/mistakes/facets";
import type { MistakeFilter } from "@/shared/mistakes/filter";
import type { Mistake } from "@/shared/mistakes/mistake";

interface FilterBarProps {
  mistakes: readonly Mistake[];
  filter: MistakeFilter;
  onChange: (filter: MistakeFilter) => void;
}

export function FilterBar({
  mistakes,
  filter,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const [open, setOpen] = useState<Facet | "chart">();
  const sheet = {
    mistakes,
    onClose: () => setOpen(undefined),
    onChoose(chosen: MistakeFilter): void {
      setOpen(undefined);
      onChange(chosen);
    },
  };
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Search
            query={filter.query ?? ""}
            onChange={(query) => onChange({ ...filter, query })}
          />
        </View>
        <IconButton
          icon="bar-chart"
          variant="tinted"
          label={t("chart.title")}
          onPress={() => setOpen("chart")}
        />
      </View>
      <ChipRow scroll>
        {facets.map((facet) => {
          const value = filter[facet];
          return (
            <Chip
              key={facet}
              role="button"
              aria-checked={undefined}
              selected={value !== undefined}
              label={
                value ? facetLabel(facet, value, t) : t(`filters.${facet}`)
              }
              className="max-w-56"
              onPress={() => setOpen(facet)}
            />
          );
        })}
      </ChipRow>
      {open === "chart" ? (
        <ChartSheet {...sheet} />
      ) : (
        open && <FacetSheet {...sheet} facet={open} filter={filter} />
      )}
    </View>
  );
}

/** Shows each letter at once, and lets the list catch up. */
function Search({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation("mistakes");
  const [typed, setTyped] = useState(query);
  const [isCatchingUp, startTransition] = useTransition();
  return (
    <SearchField
      label={t("list.search")}
      value={isCatchingUp ? typed : query}
      onChangeText={(text) => {
        setTyped(text);
        startTransition(() => onChange(text));
      }}
    />
  );
}
