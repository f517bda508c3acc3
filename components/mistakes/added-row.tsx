import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CropPicture } from "@/components/mistakes/crop-picture";
import { OptionRow } from "@/components/mistakes/option-row";
import { Text } from "@/components/ui/text";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { questionName } from "@/lib/mistakes/labels";
import type { ResolvedItem } from "@/shared/mistakes/mistake";

const PICTURE_HEIGHT = 76;

export function AddedRow({ item }: { item: ResolvedItem }): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  const picture = item.pictures.at(-1);
  const question = questionName(item, t);
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="h-20 flex-1 items-center justify-center overflow-hidden rounded-xl border border-border bg-paper">
        {picture && (
          <View
            className="w-full"
            style={{ maxWidth: PICTURE_HEIGHT * picture.aspect }}
          >
            <CropPicture
              picture={picture}
              covers={item.covers}
              pin={item.pin}
            />
          </View>
        )}
      </View>
      <View className="w-3/5 min-w-[236px] gap-1.5">
        <Text variant="strong">{question}</Text>
        <OptionRow
          label={t("rightOptionOf", { question })}
          value={item.answer}
          onChange={(answer) => edit([item.id], { answer })}
        />
      </View>
    </View>
  );
}
