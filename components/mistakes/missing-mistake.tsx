import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";

export function MissingMistake({
  isLoading,
}: {
  isLoading: boolean;
}): ReactElement {
  const { t } = useTranslation("mistakes");
  return (
    <Screen header={<TopBar title={t("question")} />}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="delete-outline"
          title={t("item.goneTitle")}
          message={t("item.goneMessage")}
        />
      )}
    </Screen>
  );
}
