import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PrintButton } from "@/components/mistakes/print-button";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";
import { isNarrowed, type MistakeFilter } from "@/shared/mistakes/filter";
import type { Mistake } from "@/shared/mistakes/mistake";

interface ListActionsProps {
  shown: readonly Mistake[];
  filter: MistakeFilter;
  onSelect: () => void;
}

/** How many questions the list shows, and what can be done with all of them. */
export function ListActions({
  shown,
  filter,
  onSelect,
}: ListActionsProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center">
      <Text role="status" variant="label" color="muted" className="flex-1">
        {t("questions", { count: shown.length })}
      </Text>
      {isNarrowed(filter) && (
        <Button
          compact
          variant="tinted"
          icon="replay"
          label={t("list.solveThese")}
          className="mr-1 shrink"
          onPress={() => navigation.navigate("SolveAgain", filter)}
        />
      )}
      <PrintButton mistakes={shown} />
      <IconButton
        icon="checklist"
        label={t("list.select")}
        onPress={onSelect}
      />
    </View>
  );
}
