import type { ReactElement } from "react";
import { InkLines } from "@/components/notebook/ink-svg";
import { Rect, Svg, Text } from "@/components/ui/svg";
import { onPaper } from "@/constants/notebook";
import { useTextFonts } from "@/hooks/notebook/use-text-fonts";
import type { PageInk } from "@/lib/notebook/read-page";
import type { Box } from "@/shared/geometry/box";
import { boxesMeet } from "@/shared/notebook/geometry";
import { LINE_HEIGHT, textLines } from "@/shared/notebook/text-layout";

/** One region of a page's ink and text, on opaque paper. */
export function InkPicture({
  strokes,
  textBoxes,
  region,
  width,
}: PageInk & { region: Box; width: number }): ReactElement {
  const familyOf = useTextFonts();
  const { x, y, w, h } = region;
  return (
    <Svg width={width} height={(width * h) / w} viewBox={`${x} ${y} ${w} ${h}`}>
      <Rect x={x} y={y} width={w} height={h} fill={onPaper.paper} />
      <InkLines
        lines={strokes.filter(({ bounds }) => boxesMeet(bounds, region))}
      />
      {textBoxes.flatMap((textBox) =>
        textLines(textBox).map((line, index) => (
          <Text
            key={`${textBox.id}:${index}`}
            x={textBox.x}
            y={textBox.y + (1 + index * LINE_HEIGHT) * textBox.fontSize}
            fontFamily={familyOf(textBox.font)}
            fontSize={textBox.fontSize}
            fill={onPaper.ink}
          >
            {line}
          </Text>
        )),
      )}
    </Svg>
  );
}
