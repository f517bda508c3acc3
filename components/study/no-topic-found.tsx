import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";

export function NoTopicFound(): ReactElement {
  const { t } = useTranslation("study");
  return (
    <EmptyState
      icon="search-off"
      title={t("topics.notFound")}
      message={t("topics.notFoundHint")}
    />
  );
}
