import { useNavigation } from "@react-navigation/native";
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from "react";
import { useWindowDimensions } from "react-native";
import { FilterBar } from "@/components/mistakes/filter-bar";
import { ListActions } from "@/components/mistakes/list-actions";
import { MistakeCard } from "@/components/mistakes/mistake-card";
import { SelectionBar } from "@/components/mistakes/selection-bar";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { SkeletonList } from "@/components/ui/skeleton";
import { View } from "@/components/ui/view";
import { useMistakes } from "@/hooks/mistakes/use-mistakes";
import { useSelection } from "@/hooks/mistakes/use-selection";
import { useNewPage } from "@/hooks/notebook/use-new-page";
import { useToday } from "@/hooks/study/use-today";
import { useTranslation } from "@/hooks/ui/use-translation";
import { filterMistakes, type MistakeFilter } from "@/shared/mistakes/filter";
import type { Mistake } from "@/shared/mistakes/mistake";

const TWO_COLUMNS_FROM = 600;

interface MistakeListProps {
  opensOn?: MistakeFilter;
  /** Shown above the filters. */
  lead?: ReactNode;
}

export function MistakeList(props: MistakeListProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const newPage = useNewPage();
  const mistakes = useMistakes();
  if (!mistakes) return <SkeletonList className="p-4" />;
  if (mistakes.length > 0)
    return <FilteredList {...props} mistakes={mistakes} />;
  return (
    <EmptyState
      icon="content-cut"
      title={t("list.emptyTitle")}
      message={t("list.emptyMessage")}
      action={{
        label: t("list.emptyAction"),
        icon: "photo-camera",
        busy: newPage.busyWith !== null,
        onPress: () => newPage.open("camera"),
      }}
    />
  );
}

const FilteredList = memo(function FilteredList({
  mistakes,
  opensOn = {},
  lead,
}: MistakeListProps & { mistakes: readonly Mistake[] }): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const today = useToday();
  const selection = useSelection();
  const [filter, setFilter] = useState(opensOn);

  const shown = useMemo(
    () => filterMistakes(mistakes, filter, today),
    [mistakes, filter, today],
  );

  const { ids, toggle } = selection;
  const open = useCallback(
    (mistakeId: string) => navigation.navigate("Mistake", { mistakeId }),
    [navigation],
  );
  const renderItem = useCallback(
    (item: Mistake) => (
      <View className="px-1.5 pb-3 web:[contain:content]">
        <MistakeCard
          mistake={item}
          today={today}
          selected={ids?.has(item.id)}
          onPress={ids ? toggle : open}
          onLongPress={toggle}
        />
      </View>
    ),
    [today, ids, toggle, open],
  );

  return (
    <>
      {ids && <SelectionBar shown={shown} selection={selection} />}
      <List
        items={shown}
        renderItem={renderItem}
        keyOf={idOf}
        rowHeight={200}
        gutter={10}
        columns={width < TWO_COLUMNS_FROM ? 1 : 2}
        header={
          <View className="px-1.5 pb-1 pt-3">
            {!!lead && <View className="pb-3">{lead}</View>}
            <FilterBar
              mistakes={mistakes}
              filter={filter}
              onChange={setFilter}
            />
            {!ids && shown.length > 0 && (
              <ListActions
                shown={shown}
                filter={filter}
                onSelect={() => selection.select([])}
              />
            )}
          </View>
        }
        empty={
          <EmptyState
            icon="search-off"
            title={t("list.noMatchTitle")}
            message={t("list.noMatchMessage")}
            action={{
              label: t("list.clearFilters"),
              variant: "secondary",
              onPress: () => setFilter({}),
            }}
          />
        }
      />
    </>
  );
});

function idOf({ id }: Mistake): string {
  return id;
}
