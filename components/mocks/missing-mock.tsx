import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";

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
