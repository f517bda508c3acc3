import { isTexCommand } from "@/lib/formulas/readable-tex";
import { type Formula, MAX_TEX_LENGTH } from "@/shared/formulas/routes";

export type Segment = string | Formula;

/** What a mark turned out to start, and how many characters after the mark that takes. */
type Reading = { segment: Segment; length: number } | "unfinished";

interface Place {
  mark: string;
  before: string;
  /** What follows the mark in its paragraph: no formula reaches further. */
  after: string;
  /** Whether `after` is still being written. */
  isOpen: boolean;
}

const MARK =
  /```[^]*?(?:```|$)|`[^`\n]+`|\$\$?|\\begin\{[a-zA-Z]+\*?\}|\\[a-zA-Z]+|\\[^]?/g;
const PARAGRAPH_END = /\S[ \t]*\n(?:[ \t]*\n|#{1,6} )/;
const CLOSERS: Record<string, string> = {
  "\\(": "\\)",
  "\\[": "\\]",
  $$: "$$",
};
const PROSE =
  /(?:^|\s)[a-zçğıöşü]{2,}[,.]?\s+[a-zçğıöşü]{3,}|\s(?:ve|ile|and|or|to)\s/i;

const asText = (segment: string): Reading => ({ segment, length: 0 });

function readsAsProse(tex: string): boolean {
  return PROSE.test(tex.replace(/\\(?:text\w*|mathrm|mbox)\{[^}]*\}?/g, "#"));
}

function asFormula(tex: string, display: boolean, length: number): Reading {
  const trimmed = tex.trim();
  // Rows are too tall to sit in a line of text.
  const formula = {
    tex: trimmed,
    display: display || trimmed.includes("\\begin"),
  };
  return { segment: trimmed && formula, length };
}

function indexOfMark(text: string, mark: string): number {
  if (!text.includes(mark)) return -1;
  for (let at = 0; at < text.length; at++) {
    if (text.startsWith(mark, at)) return at;
    if (text[at] === "\\") at++;
  }
  return -1;
}

/** An opener without a closer of its own is dropped, and what follows is read as text. */
function readPair({ mark, after, isOpen }: Place, closer: string): Reading {
  const end = indexOfMark(after, closer);
  const tex = end < 0 ? after : after.slice(0, end);
  const isBroken =
    indexOfMark(tex, mark) >= 0 ||
    (tex.trim().includes("\n") && !tex.includes("\\\\") && readsAsProse(tex));
  if (isBroken) return asText("");
  if (end < 0) return isOpen ? "unfinished" : asText("");
  return asFormula(tex, mark !== "\\(", end + closer.length);
}

/** A single dollar may be a price: "$5 and $10", "5$ ile 10$", "5 $ + 10 $". */
function readDollar({ before, after, isOpen }: Place): Reading {
  const [line = ""] = after.split(/\n|(?<!\\)\\[([]/, 1);
  const end = indexOfMark(line, "$");
  const tex = end < 0 ? line : line.slice(0, end);
  const firstTexSign = tex.search(/\\[a-zA-Z]|[\^_]\{?\w|[a-z)] ?=/);
  const startsAsTex =
    firstTexSign >= 0 && !readsAsProse(tex.slice(0, firstTexSign));
  const followsAmount =
    /\d$/.test(before) || (/\d $/.test(before) && !/^[\w(|\\-]/.test(line));
  const isProse = readsAsProse(tex);
  if (followsAmount && !startsAsTex) return asText("$");
  if (end < 0 && isOpen && line === after && !isProse) return "unfinished";

  const isClosed = end > 0 && !/\d/.test(line[end + 1] ?? "");
  const isFormula =
    tex === tex.trim()
      ? !isProse || startsAsTex || /[=<>\\]/.test(tex)
      : !isProse && (startsAsTex || /^\s.*\S.*\s$/.test(tex));
  if (isClosed && isFormula) return asFormula(tex, false, end + 1);
  return asText(startsAsTex && !/^[\d.,]+\s/.test(tex) ? "" : "$");
}

function readEnvironment({ mark, after, isOpen }: Place): Reading {
  const closer = mark.replace("begin", "end");
  const end = after.indexOf(closer);
  if (end < 0) return isOpen ? "unfinished" : asText("");
  const length = end + closer.length;
  return asFormula(mark + after.slice(0, length), true, length);
}

/** A command with no delimiters around it is a formula as far as its braces go. */
function readCommand({ mark, after, isOpen }: Place): Reading {
  const [line = ""] = after.split("\n", 1);
  let length = /^\[\w+\]/.exec(line)?.[0].length ?? 0;
  for (let depth = 0; length < line.length; length++) {
    if (line[length] === "{") depth++;
    else if (depth === 0) break;
    else if (line[length] === "}") depth--;
  }
  if (isOpen && length === after.length) return "unfinished";
  return asFormula(mark + line.slice(0, length), false, length);
}

function read(place: Place): Reading {
  const { mark, after, isOpen } = place;
  const closer = CLOSERS[mark];
  if (closer) return readPair(place, closer);
  if (mark === "$") return readDollar(place);
  if (mark.startsWith("`")) return asText(mark);
  if (mark.startsWith("\\begin{")) return readEnvironment(place);
  if (isOpen && /^(?:\{\w*)?$/.test(after)) return "unfinished";
  if (isTexCommand(mark.slice(1))) return readCommand(place);
  return asText(/^\\(?:[)\]]|left|right|)$/.test(mark) ? "" : mark);
}

/**
 * Cuts Markdown into text and formulas, written as `$…$`, `$$…$$`, `\(…\)` or `\[…\]`.
 * While `isStreaming`, a formula that has not ended yet is held back.
 */
export function findFormulas(text: string, isStreaming = false): Segment[] {
  const segments: Segment[] = [];
  const add = (segment: Segment): void => {
    const last = segments.at(-1);
    if (typeof segment === "string" && typeof last === "string") {
      segments[segments.length - 1] = last + segment;
    } else if (segment) segments.push(segment);
  };

  const marks = new RegExp(MARK);
  let done = 0;
  for (let match = marks.exec(text); match; match = marks.exec(text)) {
    const start = marks.lastIndex;
    const reach = text.slice(start, match.index + MAX_TEX_LENGTH);
    const paragraphEnd = reach.search(PARAGRAPH_END);
    const after = paragraphEnd < 0 ? reach : reach.slice(0, paragraphEnd + 1);
    const reading = read({
      mark: match[0],
      before: text.slice(Math.max(0, match.index - 2), match.index),
      after,
      isOpen: isStreaming && start + after.length === text.length,
    });
    add(text.slice(done, match.index));
    if (reading === "unfinished") return segments;
    add(reading.segment);
    done = marks.lastIndex = start + reading.length;
  }
  add(text.slice(done));
  return segments;
}
