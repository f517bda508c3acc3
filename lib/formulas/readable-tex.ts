import { accents, lowered, raised, signs } from "@/lib/formulas/tex-signs";

const MAX_NESTING = 40;
const FRACTION = /^[dtc]?frac$/;
const WRAPPER =
  /^(?:text(?:bf|it|rm)?|math(?:rm|bf|it|bb|cal|sf)|operatorname|boldsymbol|boxed|underline|mbox|ce)$/;
const SILENT =
  /^(?:left|right|[bB]igg?[lr]?|(?:display|text)style|limits|hline|[!()[\]]|)$/;
const SPACE = /^(?:q?quad|[,;:\s])$/;

/** Whether a word after a backslash is surely TeX, and not, say, part of a file's path. */
export function isTexCommand(name: string): boolean {
  return (
    signs.has(name) ||
    accents.has(name) ||
    FRACTION.test(name) ||
    WRAPPER.test(name) ||
    /^(?:sqrt|binom|sin|cos|tan|cot|log|ln|lim|q?quad)$/.test(name)
  );
}

function grouped(text: string): string {
  return /^(?:[\d.,]*|√?\d+|\S[⁰-⁹¹²³₀-₉]*|\([^()]*\))$/.test(text)
    ? text
    : `(${text})`;
}

function script(mark: string, text: string): string {
  const small = [...text].map((sign) =>
    (mark === "^" ? raised : lowered).get(sign),
  );
  return small.every(Boolean) ? small.join("") : mark + grouped(text);
}

/**
 * A formula in ordinary characters: `\frac{a+b}{2}` is "(a+b)/2". It is what a screen reader
 * says, and what shows while there is no drawing. It accepts any input, however broken.
 */
export function readableTex(tex: string): string {
  const tokens = tex.match(/\\[a-zA-Z]+|\\[^]?|[^]/gu) ?? [];
  let at = 0;

  function until(closer: string | null, depth: number): string {
    let text = "";
    while (at < tokens.length && tokens[at] !== closer) text += next(depth);
    at++;
    return text;
  }

  function argument(depth: number): string {
    while (tokens[at] === " ") at++;
    return next(depth + 1).trim();
  }

  function neighbour(index: number, step: number): string {
    while (tokens[index] === " ") index += step;
    const token = tokens[index] ?? "";
    return signs.get(token.slice(1)) ?? token;
  }

  function fraction(depth: number): string {
    const before = neighbour(at - 2, -1);
    const text = `${grouped(argument(depth))}/${grouped(argument(depth))}`;
    // "1/2x", "21/2" and "1÷2/3" would read as other numbers.
    const touches =
      /^[\w)}/:÷]$/.test(before) ||
      /^(?:[\w(^α-ω]|\\(?!right|end|text|q?quad)[a-z]+)$/.test(
        neighbour(at, 1),
      );
    return touches ? `(${text})` : text;
  }

  function root(depth: number): string {
    const hasDegree = tokens[at] === "[";
    if (hasDegree) at++;
    const degree = hasDegree ? script("^", until("]", depth + 1)) : "";
    return `${degree}√${grouped(argument(depth))}`;
  }

  function command(name: string, depth: number): string {
    const accent = accents.get(name);
    if (accent) return argument(depth).replace(/\S/gu, `$&${accent}`);
    if (FRACTION.test(name)) return fraction(depth);
    if (WRAPPER.test(name)) return next(depth + 1);
    if (SPACE.test(name)) return " ";
    if (SILENT.test(name)) {
      if (name.length > 1 && tokens[at] === ".") at++;
      return "";
    }
    switch (name) {
      case "sqrt":
        return root(depth);
      case "binom":
        return `C(${argument(depth)}, ${argument(depth)})`;
      case "begin":
      case "end":
      case "color":
      case "textcolor":
        if (argument(depth) === "array" && name === "begin") argument(depth);
        return "";
      case "\\":
        return "; ";
      default:
        return signs.get(name) ?? name;
    }
  }

  function next(depth: number): string {
    const token = tokens[at++] ?? "";
    if (depth > MAX_NESTING) return token.replace(/[\\{}]/, "");
    if (token.startsWith("\\")) return command(token.slice(1), depth);
    if (token === "{") return until("}", depth + 1);
    if (token === "^" || token === "_") return script(token, argument(depth));
    if (token === "&" || token === "~") return " ";
    return token === "}" ? "" : token;
  }

  return until(null, 0).replace(/\s+/g, " ").replaceAll(" ;", ";").trim();
}
