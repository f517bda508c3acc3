import { type NavigationProp, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MistakeTabs } from "@/app/mistakes/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { MistakeList } from "@/components/mistakes/mistake-list";
import { ShareCard } from "@/components/mistakes/share-card";
import { PageList } from "@/components/notebook/page-list";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { TabHeader } from "@/components/ui/top-bar";
import { View } from "@/components/ui/view";
import { useWhileFocused } from "@/hooks/mistakes/use-while-focused";
import { useIsInView } from "@/hooks/ui/use-is-in-view";
import { useTranslation } from "@/hooks/ui/use-translation";

const parts = ["mistakes", "pages"] as const;

export function NotebookScreen({
  route,
}: ScreenProps<MistakeTabs, "Notebook">): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation<NavigationProp<MistakeTabs, "Notebook">>();
  const part = route.params?.show === "pages" ? "pages" : "mistakes";
  // The tab may be drawn ahead of its first visit, which is too soon to read a year of mistakes.
  const wasVisited = useWhileFocused(useIsInView());
  const list =
    part === "pages" ? <PageList /> : <MistakeList lead={<ShareCard />} />;
  const partSwitch = (
    <View className="w-3/5 max-w-72">
      <Segmented
        label={t("tab.title")}
        options={parts.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={part}
        onChange={(show) => navigation.setParams({ show })}
      />
    </View>
  );
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t("tab.title")} action={partSwitch} />}
    >
      {wasVisited && list}
    </Screen>
  );
}
