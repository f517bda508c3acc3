import type { ReactElement } from "react";
import { RichText } from "@/components/formulas/rich-text";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAdvice } from "@/hooks/mocks/use-advice";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Stored } from "@/shared/sync/kinds";

export function Advice({ mock }: { mock: Stored<"mockExam"> }): ReactElement {
  const { t } = useTranslation(["mocks", "common"]);
  const { data, error, isFetching, refetch } = useAdvice(mock);
  return (
    <Section title={t("advice")}>
      {data ? (
        <Card tint="primary">
          <RichText text={data} />
        </Card>
      ) : isFetching ? (
        <Card aria-busy>
          <Text color="muted">{t("advicePending")}</Text>
          <Skeleton />
          <Skeleton className="w-2/3" />
        </Card>
      ) : (
        <ErrorNotice
          error={error}
          action={{ label: t("common:actions.retry"), onPress: refetch }}
        />
      )}
    </Section>
  );
}
