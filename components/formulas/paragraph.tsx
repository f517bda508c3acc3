import type { ReactElement, ReactNode } from "react";
import { PiecePicture } from "@/components/formulas/piece-picture";
import {
  formulaScale,
  type TextSize,
  textSizes,
} from "@/components/formulas/text-sizes";
import { BaseText } from "@/components/ui/base-text";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useDrawings } from "@/hooks/formulas/use-drawings";
import type { Span, TextSpan } from "@/lib/formulas/markdown";
import { readableTex } from "@/lib/formulas/readable-tex";
import { spokenLabel } from "@/lib/formulas/spoken-label";
import {
  type Drawing,
  type Piece,
  UNITS_PER_EM,
} from "@/shared/formulas/routes";

/** The middle of a line of text lies this far above its baseline. */
const MIDLINE = 0.28 * UNITS_PER_EM;
/** Phones obey it beside a view; browsers need `nowrap`. */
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
    <BaseText
      key={key}
      className={classNames(
        bold && "font-bold",
        italic && "web:italic",
        // Phones do not slant a font that has no italic face.
        italic && !bold && "native:font-semibold",
        code && "bg-primary/10 font-mono",
      )}
    >
      {text}
    </BaseText>
  );
}

/** A view stands on the baseline, and the picture's lower part hangs out of it. */
function viewsOf(
  drawing: Drawing,
  label: string,
  scale: number,
): ReactElement[] {
  return drawing.map((piece, at) => (
    <View
      key={at}
      {...(at === 0
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
      className="web:inline-flex"
      style={{
        width: piece.width * scale,
        height: piece.ascent * scale,
        maxWidth: "100%",
      }}
    >
      <PiecePicture {...piece} scale={scale} />
    </View>
  ));
}

/** The comma or Turkish suffix that must stay on one line with the formula before it. */
function suffixIn(span: Span | undefined): TextSpan {
  if (!span || "tex" in span) return { text: "" };
  return { ...span, text: /^\S{0,8}/u.exec(span.text)?.[0] ?? "" };
}

export function Paragraph({
  spans,
  size,
}: {
  spans: Span[];
  size: TextSize;
}): ReactElement {
  const formulas = spans.filter((span) => "tex" in span);
  const loaded = useDrawings(formulas);
  const drawings = spans.map(
    (span) => ("tex" in span && loaded.get(span)) || [],
  );

  function nodeOf(span: Span, at: number): ReactNode {
    if ("text" in span) {
      const shown = drawings[at - 1]?.length ? suffixIn(span).text.length : 0;
      return runOf({ ...span, text: span.text.slice(shown) }, at);
    }
    const label = readableTex(span.tex);
    const views = viewsOf(drawings[at] ?? [], label, formulaScale(size));
    const suffix = suffixIn(spans[at + 1]);
    if (views.length === 0) return label;
    if (!suffix.text) return views;
    return [
      ...views.slice(0, -1),
      <BaseText key="end" className="web:whitespace-nowrap">
        {views.at(-1)}
        {WORD_JOINER}
        {runOf(suffix, -1)}
      </BaseText>,
    ];
  }

  return (
    <Text
      variant={size}
      aria-label={spokenLabel(spans)}
      aria-busy={loaded.isLoading}
      style={{ lineHeight: lineHeightFor(drawings.flat(), size) }}
    >
      {spans.map(nodeOf)}
    </Text>
  );
}
