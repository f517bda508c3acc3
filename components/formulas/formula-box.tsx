import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { PiecePicture } from "@/components/formulas/piece-picture";
import { formulaScale, type TextSize } from "@/components/formulas/text-sizes";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useDrawings } from "@/hooks/formulas/use-drawings";
import { readableTex } from "@/lib/formulas/readable-tex";
import type { Formula } from "@/shared/formulas/routes";

const BOX = "rounded-xl border border-primary/20 bg-primary/5";
/** A piece up to this wide shrinks to fit a phone and stays legible; a wider one scrolls. */
const WIDEST_TO_FIT = 380;

/** A formula on a line of its own. It wraps before an operator where it is too long. */
export function FormulaBox({
  formula,
  size,
}: {
  formula: Formula;
  size: TextSize;
}): ReactElement {
  const { get, isLoading } = useDrawings([formula]);
  const drawing = get(formula);
  const label = readableTex(formula.tex);
  if (!drawing) {
    return (
      <View aria-busy={isLoading} className={`${BOX} p-3`}>
        <Text variant={size} className="text-center">
          {label}
        </Text>
      </View>
    );
  }

  const scale = formulaScale(size);
  const ascent = Math.max(...drawing.map((piece) => piece.ascent));
  const depth = Math.max(...drawing.map((piece) => piece.depth));
  const picture = (
    <View
      accessible
      role="img"
      aria-label={label}
      className="min-h-[49px] grow flex-row flex-wrap content-center justify-center gap-y-2.5 p-3"
    >
      {drawing.map((piece, at) => (
        <View
          key={at}
          style={{
            width: piece.width * scale,
            height: (ascent + depth) * scale,
            maxWidth: "100%",
          }}
        >
          <PiecePicture
            {...piece}
            ascent={ascent}
            depth={depth}
            scale={scale}
          />
        </View>
      ))}
    </View>
  );
  return (
    <View className={BOX}>
      {drawing.some((piece) => piece.width * scale > WIDEST_TO_FIT) ? (
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
          {picture}
        </ScrollView>
      ) : (
        picture
      )}
    </View>
  );
}
