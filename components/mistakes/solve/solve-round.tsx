import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { RoundSummary } from "@/components/mistakes/solve/round-summary";
import { SolveQuestion } from "@/components/mistakes/solve/solve-question";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useRound } from "@/hooks/mistakes/use-round";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";
import type { RoundScope } from "@/shared/mistakes/round";

export function SolveRound({
  mistakes,
  scope,
}: {
  mistakes: readonly Mistake[];
  scope: RoundScope;
}): ReactElement {
  const { t } = useTranslation(["mistakes", "common"]);
  const navigation = useNavigation();
  const round = useRound(mistakes, scope);
  if (round.current)
    return (
      <SolveQuestion
        key={round.current.id}
        mistake={round.current}
        round={round}
      />
    );
  return (
    <Screen
      header={<TopBar title={t("solve.title")} />}
      footer={
        <Button label={t("common:actions.done")} onPress={navigation.goBack} />
      }
    >
      {round.answers.length > 0 ? (
        <RoundSummary answers={round.answers} mistakes={mistakes} />
      ) : round.total > 0 ? (
        <EmptyState
          icon="skip-next"
          title={t("round.title")}
          message={t("round.skipped")}
        />
      ) : (
        <EmptyState
          icon="task-alt"
          title={t("share.none")}
          message={t("solve.emptyMessage")}
        />
      )}
    </Screen>
  );
}
