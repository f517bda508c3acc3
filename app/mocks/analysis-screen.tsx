import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MockParams } from "@/app/mocks/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { Paywall } from "@/components/billing/paywall";
import { Advice } from "@/components/mocks/advice";
import { ComparisonView } from "@/components/mocks/comparison-view";
import { MissingMock } from "@/components/mocks/missing-mock";
import { ResultSummary } from "@/components/mocks/result-summary";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { LoadingScreen } from "@/components/ui/screen-boundary";
import { TopBar } from "@/components/ui/top-bar";
import { usePremium } from "@/hooks/billing/use-premium";
import { useRecords } from "@/hooks/sync/use-records";
import { useStore } from "@/hooks/sync/use-store";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import { compareMock } from "@/shared/mocks/comparison";
import { paperName } from "@/shared/mocks/names";

export function AnalysisScreen({
  route,
}: ScreenProps<MockParams, "Analysis">): ReactElement {
  const { t } = useTranslation(["mocks", "common"]);
  const navigation = useNavigation();
  const format = useFormat();
  const store = useStore();
  const premium = usePremium();
  const mocks = useRecords("mockExam");
  if (!mocks) return <LoadingScreen />;
  const mock = mocks.find(({ id }) => id === route.params.mockId);
  if (!mock) return <MissingMock />;

  const remove = (): void => {
    navigation.goBack();
    void store.remove("mockExam", mock.id);
    showToast({
      text: t("deleted"),
      action: {
        label: t("common:actions.undo"),
        onPress: () => store.put("mockExam", mock.id, mock),
      },
    });
  };
  const actions = (
    <>
      <IconButton
        icon="edit"
        label={t("common:actions.edit")}
        onPress={() => navigation.navigate("EditMock", { mockId: mock.id })}
      />
      <IconButton
        icon="delete-outline"
        label={t("common:actions.delete")}
        onPress={remove}
      />
    </>
  );

  return (
    <Screen
      header={
        <TopBar
          title={t("analysis")}
          caption={`${paperName(mock)} · ${format.date(mock.date)}`}
          action={actions}
        />
      }
    >
      <ResultSummary mock={mock} withSections={!premium} />
      {premium ? (
        <>
          <ComparisonView {...compareMock(mock, mocks)} />
          <Advice mock={mock} />
        </>
      ) : (
        <Paywall />
      )}
    </Screen>
  );
}
