import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { FlatList } from "react-native";
import { MockRow } from "@/components/mocks/mock-row";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { View } from "@/components/ui/view";
import { useRecords } from "@/hooks/sync/use-records";
import { useTranslation } from "@/hooks/ui/use-translation";
import { paperName } from "@/shared/mocks/names";
import { newestFirst } from "@/shared/mocks/weakness";

export function MockExamsScreen(): ReactElement {
  const { t } = useTranslation("mocks");
  const navigation = useNavigation();
  const mocks = useRecords("mockExam");
  const [chosen, setChosen] = useState("");
  const all = newestFirst(mocks ?? []);
  const papers = new Map(all.map((mock) => [mock.paper, paperName(mock)]));
  const paper = papers.has(chosen) ? chosen : undefined;
  const add: ButtonProps = {
    label: t("add"),
    icon: "add",
    onPress: () =>
      navigation.navigate("NewMock", paper ? { paper } : undefined),
  };

  return (
    <Screen
      header={<TopBar title={t("title")} />}
      scroll={false}
      footer={all.length > 0 && <Button {...add} />}
    >
      {papers.size > 1 && (
        <View className="px-4 pt-2">
          <ChipRow scroll>
            <Chip
              label={t("allPapers")}
              selected={!paper}
              onPress={() => setChosen("")}
            />
            {[...papers].map(([id, name]) => (
              <Chip
                key={id}
                label={name}
                selected={id === paper}
                onPress={() => setChosen(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <FlatList
        data={paper ? all.filter((mock) => mock.paper === paper) : all}
        renderItem={({ item }) => <MockRow mock={item} />}
        contentContainerStyle={{ flexGrow: 1, padding: 16 }}
        ListEmptyComponent={
          mocks ? (
            <EmptyState
              icon="fact-check"
              title={t("empty.title")}
              message={t("empty.message")}
              action={add}
            />
          ) : (
            <SkeletonList />
          )
        }
      />
    </Screen>
  );
}
