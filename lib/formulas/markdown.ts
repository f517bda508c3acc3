import { Marked, type MarkedToken, type Token } from "marked";
import { findFormulas } from "@/lib/formulas/find-formulas";
import type { Formula } from "@/shared/formulas/routes";

interface Emphasis {
  bold?: boolean;
  italic?: boolean;
  code?: boolean;
}
export type TextSpan = Emphasis & { text: string };
export type Span = TextSpan | Formula;

/** All that a text can become. There is no link, image or HTML among them. */
export type Block =
  | { type: "paragraph"; spans: Span[] }
  | { type: "formula"; formula: Formula }
  | { type: "list"; items: { marker: string; blocks: Block[] }[] }
  | { type: "quote"; blocks: Block[] }
  | { type: "table"; rows: Span[][][] }
  | { type: "code"; text: string }
  | { type: "rule" };

// Markdown would read a formula's `*`, `_` and `|` as its own, so it sees a numbered slot.
const SLOT = /\ue000(\d+)\ue001/;
const ENTITIES: Record<string, string> = {
  "&lt;": "<",
  "&gt;": ">",
  "&amp;": "&",
  "&quot;": '"',
  "&nbsp;": "\u00a0",
};

const never = (): undefined => undefined;
/** "a<b", "~5" and an indented line are more often mathematics than markup. */
const marked = new Marked({
  breaks: true,
  tokenizer: {
    html: never,
    tag: never,
    def: never,
    del: never,
    code: never,
    url: never,
    autolink: never,
  },
});

function guarded(text: string): string {
  return (
    text
      // "2*3*4" is a product.
      .replace(/`[^`]*`|([\w)])\*(?=[\w(])/g, (all, factor) =>
        factor ? `${factor}\\*` : all,
      )
      // Nesting is what makes a Markdown parser slow, and a phone has no room for it.
      .replace(/^((?:[ \t]*(?:>|[-+*] |\d+[.)] )){6})/gm, "$1\u200b")
      .replace(/^[ \t]{17,}/gm, " ".repeat(16))
  );
}

/** Bold that is still being written shows as bold, not as stars. */
function withBoldClosed(source: string): string {
  const text = source.replace(/[\s*]{1,8}$/, "");
  const lastLine = text.slice(text.lastIndexOf("\n") + 1);
  return lastLine.split("**").length % 2 === 0 ? `${text}**` : text;
}

function textSpans(text: string, formulas: Formula[], style: Emphasis): Span[] {
  return text.split(SLOT).flatMap((part, index): Span | Span[] => {
    if (index % 2 === 1) return formulas[Number(part)] ?? [];
    const plain = part
      .replace(/<br ?\/?>/g, "\n")
      .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity);
    return plain ? { ...style, text: plain } : [];
  });
}

function spansOf(
  tokens: Token[],
  formulas: Formula[],
  style: Emphasis = {},
): Span[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case "strong":
        return spansOf(token.tokens, formulas, { ...style, bold: true });
      case "em":
        return spansOf(token.tokens, formulas, { ...style, italic: true });
      case "codespan":
        return textSpans(token.text, formulas, { ...style, code: true });
      case "br":
        return [{ text: "\n" }];
      case "escape":
        return [{ ...style, text: token.text }];
      case "link":
      case "image":
        return /^(?:\w+:|\/\/)/.test(token.href)
          ? spansOf(token.tokens, formulas, style)
          : textSpans(token.raw, formulas, style);
      default:
        return textSpans(token.raw, formulas, style);
    }
  });
}

function trimmed(spans: Span[]): Span[] {
  return spans.flatMap((span, index): Span | Span[] => {
    if ("tex" in span) return span;
    let { text } = span;
    if (index === 0) text = text.trimStart();
    if (index === spans.length - 1) text = text.trimEnd();
    return text ? { ...span, text } : [];
  });
}

/** A display formula parts its paragraph. */
function paragraphsOf(spans: Span[]): Block[] {
  const blocks: Block[] = [];
  let run: Span[] = [];
  const endRun = (): void => {
    const isOnlyPunctuation = run.every(
      (span) => "text" in span && /^[\s.,;]*$/.test(span.text),
    );
    const kept = isOnlyPunctuation && blocks.length > 0 ? [] : trimmed(run);
    if (kept.length > 0) blocks.push({ type: "paragraph", spans: kept });
    run = [];
  };
  for (const span of spans) {
    if ("tex" in span && span.display) {
      endRun();
      blocks.push({ type: "formula", formula: span });
    } else run.push(span);
  }
  endRun();
  return blocks;
}

function blocksOf(tokens: Token[], formulas: Formula[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case "paragraph":
      case "text":
        return paragraphsOf(spansOf(token.tokens ?? [token], formulas));
      case "heading":
        return {
          type: "paragraph",
          spans: spansOf(token.tokens, formulas, { bold: true }),
        };
      case "list":
        return {
          type: "list",
          items: token.items.map((item) => ({
            // Numbers stay as written: "3." and "7." name questions, and "1923." a year.
            marker: /^\s*(\d+[.)])/.exec(item.raw)?.[1] ?? "•",
            blocks: blocksOf(item.tokens, formulas),
          })),
        };
      case "blockquote":
        return { type: "quote", blocks: blocksOf(token.tokens, formulas) };
      case "table":
        return {
          type: "table",
          rows: [token.header, ...token.rows].map((row) =>
            row.map((cell) =>
              spansOf(cell.tokens, formulas, cell.header ? { bold: true } : {}),
            ),
          ),
        };
      case "code":
        return {
          type: "code",
          text: token.text.replace(
            new RegExp(SLOT, "g"),
            (_, index) => formulas[index]?.tex ?? "",
          ),
        };
      case "hr":
        return { type: "rule" };
      default:
        return [];
    }
  });
}

export function parseMarkdown(text: string, isStreaming = false): Block[] {
  const formulas: Formula[] = [];
  const source = findFormulas(
    text.replace(/[\r\ue000\ue001]/g, ""),
    isStreaming,
  )
    .map((segment) =>
      typeof segment === "string"
        ? guarded(segment)
        : `\ue000${formulas.push(segment) - 1}\ue001`,
    )
    .join("");
  const tokens = marked.lexer(isStreaming ? withBoldClosed(source) : source);
  return blocksOf(tokens, formulas);
}
