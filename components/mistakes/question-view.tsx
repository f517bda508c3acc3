import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { RichText } from "@/components/formulas/rich-text";
import { CropPicture } from "@/components/mistakes/crop-picture";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";

/** The whole question, with its passage. Tapping the picture opens it to zoom and cover. */
export function QuestionView({ mistake }: { mistake: Mistake }): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  const { id, pictures, covers, pin, questionText } = mistake;
  return (
    <View className="gap-3">
      {pictures.length > 0 && (
        <Touchable
          aria-label={t("picture.enlarge")}
          className="items-center rounded-2xl border border-border bg-paper p-2"
          onPress={() =>
            navigation.navigate("MistakePicture", { mistakeId: id })
          }
        >
          <View className="w-full max-w-[480px]">
            {pictures.map((picture, index) => (
              <CropPicture
                key={index}
                picture={picture}
                covers={covers}
                pin={pin}
              />
            ))}
          </View>
          <Text variant="tiny" color="brand" className="pt-1 text-center">
            {t("picture.enlarge")}
          </Text>
        </Touchable>
      )}
      {questionText !== "" && (
        <Card>
          <RichText text={questionText} />
        </Card>
      )}
    </View>
  );
}
