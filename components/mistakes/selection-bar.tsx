import { type ReactElement, useState } from "react";
import { PrintButton } from "@/components/mistakes/print-button";
import { TopicSheet } from "@/components/mistakes/topic-sheet";
import { CheckMark } from "@/components/ui/check-mark";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import type { Selection } from "@/hooks/mistakes/use-selection";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";

/** Acts on the selected questions that the filters still show, never on hidden ones. */
export function SelectionBar({
  shown,
  selection,
}: {
  shown: readonly Mistake[];
  selection: Selection;
}): ReactElement {
  const { t } = useTranslation(["mistakes", "common"]);
  const { remove } = useMistakeEdits();
  const [isPickingTopic, setPickingTopic] = useState(false);
  const chosen = shown.filter(({ id }) => selection.ids?.has(id));
  const isEmpty = chosen.length === 0;
  const checked = !isEmpty && (chosen.length === shown.length || "mixed");
  return (
    <View className="mx-4 mt-2 flex-row items-center rounded-2xl border border-primary/20 bg-primary/10 pr-1">
      <Touchable
        role="checkbox"
        aria-label={t("list.selectAll")}
        aria-checked={checked}
        className="h-12 w-12 items-center justify-center"
        onPress={() =>
          selection.select(checked === true ? [] : shown.map(({ id }) => id))
        }
      >
        <CheckMark checked={checked} />
      </Touchable>
      <Text role="status" variant="label" className="flex-1">
        {t("list.selected", { count: chosen.length })}
      </Text>
      <IconButton
        icon="label-outline"
        label={t("list.setTopic")}
        disabled={isEmpty}
        onPress={() => setPickingTopic(true)}
      />
      <PrintButton mistakes={chosen} />
      <IconButton
        icon="delete-outline"
        color="error"
        label={t("common:actions.delete")}
        disabled={isEmpty}
        onPress={() => {
          remove(chosen);
          selection.stop();
        }}
      />
      <IconButton
        icon="close"
        label={t("common:actions.cancel")}
        onPress={selection.stop}
      />
      {isPickingTopic && (
        <TopicSheet
          mistakeIds={chosen.map(({ id }) => id)}
          onSet={selection.stop}
          onClose={() => setPickingTopic(false)}
        />
      )}
    </View>
  );
}
