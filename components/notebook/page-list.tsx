import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { NewPageTiles } from "@/components/notebook/new-page-tiles";
import { PageMenu } from "@/components/notebook/page-menu";
import { PageRow } from "@/components/notebook/page-row";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton";
import { View } from "@/components/ui/view";
import { usePages } from "@/hooks/notebook/use-pages";
import { useHasArrived } from "@/hooks/sync/use-sync-status";
import { useTranslation } from "@/hooks/ui/use-translation";
import { searchFor } from "@/shared/text/search";

const SEARCH_FROM = 7;

export function PageList(): ReactElement {
  const { t } = useTranslation("notebook");
  const pages = usePages();
  const hasArrived = useHasArrived("listsReady");
  const [menuPageId, setMenuPageId] = useState<string | null>(null);
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const found = useMemo(() => {
    const matches = searchFor(search);
    return pages?.filter(({ title }) => matches(title));
  }, [pages, search]);

  function whenEmpty(): ReactElement {
    if (pages && pages.length > 0)
      return (
        <EmptyState
          icon="search-off"
          title={t("list.noMatch")}
          message={t("list.noMatchHint")}
        />
      );
    if (pages && hasArrived)
      return (
        <EmptyState
          icon="auto-stories"
          title={t("list.empty")}
          message={t("list.emptyHint")}
        />
      );
    return <SkeletonList />;
  }

  return (
    <View className="flex-1">
      <List
        items={found ?? []}
        keyOf={({ id }) => id}
        renderItem={(item) => <PageRow page={item} onMenu={setMenuPageId} />}
        rowHeight={94}
        gutter={16}
        header={
          <View className="gap-3 pb-3 pt-1">
            <NewPageTiles />
            {(typed !== "" || (pages?.length ?? 0) >= SEARCH_FROM) && (
              <SearchField
                label={t("list.search")}
                value={typed}
                onChangeText={setTyped}
              />
            )}
          </View>
        }
        empty={whenEmpty()}
      />
      {menuPageId !== null && (
        <PageMenu pageId={menuPageId} onClose={() => setMenuPageId(null)} />
      )}
    </View>
  );
}
