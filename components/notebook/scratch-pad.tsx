import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { DraftLayer } from "@/components/notebook/draft-layer";
import { InkLines } from "@/components/notebook/ink-svg";
import { PointerSurface } from "@/components/notebook/pointer-surface";
import { IconButton } from "@/components/ui/icon-button";
import { Svg } from "@/components/ui/svg";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { onPaper } from "@/constants/notebook";
import { useTranslation } from "@/hooks/ui/use-translation";
import { ScratchPaper } from "@/lib/notebook/scratch-paper";

/** Room to work a question out. It fills its parent and saves nothing. */
export function ScratchPad(): ReactElement {
  const { t } = useTranslation("notebook");
  const [paper] = useState(() => new ScratchPaper());
  const lines = useStore(paper.lines);

  return (
    <View className="flex-1 overflow-hidden bg-paper">
      {lines.length === 0 && (
        <Text variant="label" className="p-3" style={{ color: onPaper.muted }}>
          {t("scratch.hint")}
        </Text>
      )}
      <PointerSurface tracker={paper.tracker} label={t("scratch.label")}>
        <View
          aria-hidden
          className="absolute inset-0"
          style={{ pointerEvents: "none" }}
        >
          <Svg width="100%" height="100%">
            <InkLines lines={lines} />
          </Svg>
        </View>
        <DraftLayer drafts={paper.draft} scale={1} />
      </PointerSurface>
      {lines.length > 0 && (
        <View className="absolute right-0 top-0 flex-row">
          <IconButton
            icon="undo"
            color="brand"
            label={t("scratch.undo")}
            onPress={() => paper.undo()}
          />
          <IconButton
            icon="delete-sweep"
            color="brand"
            label={t("scratch.clear")}
            onPress={() => paper.clear()}
          />
        </View>
      )}
    </View>
  );
}
