import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";

export function MissingMock(): ReactElement {
  const { t } = useTranslation("mocks");
  return (
    <Screen header={<TopBar title={t("title")} />}>
      <EmptyState
        icon="search-off"
        title={t("missing.title")}
        message={t("missing.message")}
      />
    </Screen>
  );
}
