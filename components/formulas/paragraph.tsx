import type { ReactElement, ReactNode } from "react";
import { Text as Run, View } from "react-native";
import { PiecePicture } from "@/components/formulas/piece-picture";
import {
  formulaScale,
  type TextSize,
  textSizes,
} from "@/components/formulas/text-sizes";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { useDrawings } from "@/hooks/formulas/use-drawings";
import type { Span, TextSpan } from "@/lib/formulas/markdown";
import { readableTex } from "@/lib/formulas/readable-tex";
import { type Piece, UNITS_PER_EM } from "@/shared/formulas/routes";

/** The middle of a line of text lies this far above its baseline. */
const MIDLINE = 0.28 * UNITS_PER_EM;
/** Keeps a formula on one line with the comma or suffix after it. */
const WORD_JOINER = "\u2060";

/** A phone does not make room for a tall view inside a line, so the paragraph does. */
function lineHeightFor(pieces: Piece[], size: TextSize): number {
  const { formula, line } = textSizes[size];
  const reach = pieces.reduce(
    (most, { ascent, depth }) =>
      Math.max(most, ascent - MIDLINE, depth + MIDLINE),
    0,
  );
  return Math.max(line, Math.ceil((2 * reach * formula) / UNITS_PER_EM));
}

function runOf({ text, bold, italic, code }: TextSpan, key: number): ReactNode {
  if (!bold && !italic && !code) return text;
  return (
    <Run
      key={key}
      className={classNames(
        bold && "font-bold",
        italic && "italic",
        code && "bg-primary/10 font-mono",
      )}
    >
      {text}
    </Run>
  );
}

export function Paragraph({
  spans,
  size,
}: {
  spans: Span[];
  size: TextSize;
}): ReactElement {
  const formulas = spans.filter((span) => "tex" in span);
  const drawings = useDrawings(formulas);
  const scale = formulaScale(size);
  const pieces = formulas.flatMap((formula) => drawings.get(formula) ?? []);
  return (
    <Text variant={size} style={{ lineHeight: lineHeightFor(pieces, size) }}>
      {spans.map((span, index) => {
        if ("text" in span) return runOf(span, index);
        const drawing = drawings.get(span);
        const label = readableTex(span.tex);
        if (!drawing) return label;
        // A view stands on the baseline, and the picture's lower part hangs out of it.
        const views = drawing.map((piece, at) => (
          <View
            key={at}
            {...(at === 0
              ? { accessible: true, role: "img", "aria-label": label }
              : { "aria-hidden": true })}
            style={{
              width: piece.width * scale,
              height: piece.ascent * scale,
              maxWidth: "100%",
            }}
          >
            <PiecePicture {...piece} scale={scale} />
          </View>
        ));
        return [...views, WORD_JOINER];
      })}
    </Text>
  );
}
