import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { useTranslation } from "@/hooks/ui/use-translation";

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
