import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { totalNet } from "@/shared/mocks/net";
import { paperName } from "@/shared/mocks/names";
import { netRatio } from "@/shared/mocks/weakness";
import type { Stored } from "@/shared/sync/kinds";

export function MockRow({ mock }: { mock: Stored<"mockExam"> }): ReactElement {
  const { t } = useTranslation("mocks");
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Touchable
      className="pb-2.5"
      onPress={() => navigation.navigate("Analysis", { mockId: mock.id })}
    >
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading">{paperName(mock)}</Text>
            <Text variant="caption">{format.date(mock.date)}</Text>
          </View>
          <Text variant="title" color="primary">
            {t("net", { net: format.number(totalNet(mock), 2) })}
          </Text>
        </View>
        <ProgressBar
          label={t("totalNet")}
          value={netRatio(mock.examType, mock.sections)}
        />
      </Card>
    </Touchable>
  );
}
