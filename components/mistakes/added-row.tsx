import { type ReactElement, useDeferredValue } from "react";
import { CropPicture } from "@/components/mistakes/crop-picture";
import { OptionRow } from "@/components/mistakes/option-row";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useTranslation } from "@/hooks/ui/use-translation";
import { questionName } from "@/lib/mistakes/labels";
import type { ResolvedItem } from "@/shared/mistakes/mistake";
import type { Picture } from "@/shared/mistakes/records";

const layouts = {
  roomy: { height: 132, row: "gap-2", frame: "", options: "" },
  compact: {
    height: 76,
    row: "flex-row items-center gap-2.5",
    frame: "flex-1",
    options: "w-3/5 min-w-[236px] gap-1.5",
  },
};
const PAPER_MARGIN = 4;

export function AddedRow({
  item,
  layout,
}: {
  item: ResolvedItem;
  layout: keyof typeof layouts;
}): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  const { height, row, frame, options } = layouts[layout];
  // Its file is read after the sheet is drawn.
  const picture = useDeferredValue<Picture | null | undefined>(
    item.pictures.at(-1),
    null,
  );
  const question = questionName(item, t);
  return (
    <View className={row}>
      <View
        className={`items-center justify-center overflow-hidden rounded-xl border border-border bg-paper ${frame}`}
        style={{
          height: height + 2 * PAPER_MARGIN,
          paddingInline: PAPER_MARGIN,
        }}
      >
        {picture && (
          <View
            className="w-full"
            style={{ maxWidth: height * picture.aspect }}
          >
            <CropPicture
              picture={picture}
              covers={item.covers}
              pin={item.pin}
            />
          </View>
        )}
        {layout === "roomy" && item.questionNumber !== null && (
          <Text
            variant="label"
            color="white"
            className="absolute left-0 top-0 rounded-br-xl bg-brand px-2.5 py-1"
          >
            {item.questionNumber}
          </Text>
        )}
      </View>
      <View className={options}>
        {layout === "compact" && <Text variant="strong">{question}</Text>}
        <OptionRow
          label={t("rightOptionOf", { question })}
          value={item.answer}
          onChange={(answer) => edit([item.id], { answer })}
        />
      </View>
    </View>
  );
}
