import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MistakeParams } from "@/app/mistakes/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { MissingMistake } from "@/components/mistakes/missing-mistake";
import { MistakeDetails } from "@/components/mistakes/mistake-details";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useMistake } from "@/hooks/mistakes/use-mistakes";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { questionName, sourceLine } from "@/lib/mistakes/labels";

export function MistakeScreen({
  route,
}: ScreenProps<MistakeParams, "Mistake">): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  const format = useFormat();
  const { remove } = useMistakeEdits();
  const { mistakeId } = route.params;
  const mistake = useMistake(mistakeId);
  if (!mistake) return <MissingMistake isLoading={mistake === undefined} />;

  const deleteButton = (
    <IconButton
      icon="delete-outline"
      label={t("actions.delete", { ns: "common" })}
      onPress={() => {
        navigation.goBack();
        remove([mistake]);
      }}
    />
  );
  return (
    <Screen
      header={
        <TopBar
          title={questionName(mistake, t)}
          caption={
            sourceLine({ ...mistake, questionNumber: null }, t) ||
            format.date(mistake.createdAt)
          }
          action={deleteButton}
        />
      }
      footer={
        <Button
          icon="replay"
          label={t("solve.title")}
          onPress={() => navigation.navigate("SolveAgain", { mistakeId })}
        />
      }
    >
      <MistakeDetails key={mistakeId} mistake={mistake} />
    </Screen>
  );
}
