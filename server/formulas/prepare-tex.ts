const MAX_NESTING = 16;

/** Environments that take no repeat count. A count is one short way to ask for endless work. */
const SAFE_ENVIRONMENT =
  /\\begin\s*\{(?:(?:[pbBvV]|small)?matrix|cases|(?:align|gather|equation|eqnarray)\*?|aligned|gathered|split)\}|\\begin\s*\{array\}\s*\{(?:[lcr|: ]|@\{[^{}*]{0,12}\}){1,60}\}/g;
const UNSAFE_COMMAND =
  /\\(?:begin|newcolumntype|DeclareMathOperator|mmlToken)(?![a-zA-Z])/;

function nestingOf(tex: string): number {
  let depth = 0;
  let deepest = 0;
  for (const [, opens] of tex.matchAll(
    /(\{|\\(?:left|begin)\b)|\}|\\(?:right|end)\b/g,
  )) {
    depth = Math.max(0, depth + (opens ? 1 : -1));
    deepest = Math.max(deepest, depth);
  }
  return deepest;
}

/** Rows in any spelling become an unnumbered table, which is as wide as its content. */
function asRows(tex: string): string {
  const inner = tex
    .replace(/\\(?:begin|end)\s*\{equation\*?\}/g, " ")
    .replace(
      /\\(begin|end)\s*\{(?:align|eqnarray|split)\*?\}/g,
      "\\$1{aligned}",
    )
    .replace(/\\(begin|end)\s*\{gather\*?\}/g, "\\$1{gathered}");
  const outsideTables = inner.replace(/\\begin[^]*\\end/, "");
  if (!outsideTables.includes("\\\\")) return inner;
  const table = outsideTables.includes("&") ? "aligned" : "gathered";
  return `\\begin{${table}}{}${inner}\\end{${table}}`;
}

/** Mends what models write in Turkish formulas. Null for TeX that could take long to typeset. */
export function prepareTex(tex: string): string | null {
  if (nestingOf(tex.replace(/\\[\\{}]/g, "")) > MAX_NESTING) return null;
  if (UNSAFE_COMMAND.test(tex.replace(SAFE_ENVIRONMENT, " "))) return null;
  return (
    asRows(tex)
      // A bare "%20" would start a comment, and silently drop the rest of the line.
      .replace(/\\.|%/g, (match) => (match === "%" ? "\\%" : match))
      // "3,5" is one number, with no space after its comma.
      .replace(/(?<=\d),(?=\d)/g, "{,}")
      .replaceAll("₺", "\\textrm{TL}")
      .replace(/\\tag\*?\{([^{}]*)\}/g, "\\quad(\\text{$1})")
      .replace(/\\label\{[^{}]*\}/g, " ")
  );
}
