import { memo, type ReactElement } from "react";
import { Path, Svg } from "@/components/ui/svg";
import { useColors } from "@/hooks/ui/use-colors";
import type { Piece } from "@/shared/formulas/routes";

interface PiecePictureProps extends Piece {
  scale: number;
}

/** A hairline outline gives the font's thin strokes the weight of the text around them. */
const OUTLINE = 3;

export const PiecePicture = memo(function PiecePicture({
  width,
  ascent,
  depth,
  path,
  scale,
}: PiecePictureProps): ReactElement {
  const { foreground } = useColors();
  // react-native-svg drops the fraction of a height, and would shrink the picture to fit.
  const height = Math.ceil((ascent + depth) * scale);
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 ${-ascent} ${width} ${height / scale}`}
      style={{ position: "absolute", top: 0, overflow: "visible" }}
    >
      <Path
        d={path}
        fill={foreground}
        stroke={foreground}
        strokeWidth={OUTLINE}
      />
    </Svg>
  );
});
