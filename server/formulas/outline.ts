import { LiteElement } from "@mathjax/src/js/adaptors/lite/Element.js";
import svgpath from "svgpath";

/** MathJax leaves the width of a table's rules to its style sheet. */
const RULE_WIDTH = 70;

export function childrenOf(node: LiteElement): LiteElement[] {
  return node.children.filter((child) => child instanceof LiteElement);
}

export function viewBoxOf(node: LiteElement): [number, number, number, number] {
  const [x = NaN, y = NaN, width = NaN, height = NaN] = String(
    node.attributes.viewBox,
  )
    .split(" ")
    .map(Number);
  return [x, y, width, height];
}

function measure(node: LiteElement, name: string): number {
  return Number(node.attributes[name] ?? 0);
}

/** A line as a filled shape. It winds as the font's glyphs do, so that overlaps stay filled. */
function bar(
  [x1, y1, x2, y2]: [number, number, number, number],
  thickness: number,
): string {
  const scale = thickness / 2 / (Math.hypot(x2 - x1, y2 - y1) || 1);
  const dx = (y2 - y1) * scale;
  const dy = (x1 - x2) * scale;
  return `M${x1 + dx} ${y1 + dy}L${x2 + dx} ${y2 + dy}L${x2 - dx} ${y2 - dy}L${x1 - dx} ${y1 - dy}Z`;
}

function rectangle(node: LiteElement): string {
  const left = measure(node, "x");
  const low = measure(node, "y");
  const right = left + measure(node, "width");
  const high = low + measure(node, "height");
  const middle = (low + high) / 2;
  if (node.attributes.fill !== "none" && !node.attributes["data-frame"]) {
    return bar([left, middle, right, middle], high - low);
  }
  const rule = measure(node, "stroke-width") || RULE_WIDTH;
  return [
    ...[low, high].map((y) =>
      bar([left - rule / 2, y, right + rule / 2, y], rule),
    ),
    ...[left, right].map((x) => bar([x, low, x, high], rule)),
  ].join("");
}

/** An inner `svg` clips the straight middle of a stretched sign, so clamping its points is exact. */
function clipped(node: LiteElement, path: string): string {
  const [left, low, width, height] = viewBoxOf(node);
  const clampX = (x: number): number =>
    Math.min(Math.max(x, left), left + width);
  const clampY = (y: number): number =>
    Math.min(Math.max(y, low), low + height);
  let clamped = "";
  svgpath(path)
    .abs()
    .iterate(([command, ...values]) => {
      const points = values.map((value, index) =>
        command === "V" || index % 2 === 1 ? clampY(value) : clampX(value),
      );
      clamped += command + points.join(" ");
    });
  return svgpath(clamped)
    .translate(measure(node, "x") - left, measure(node, "y") - low)
    .toString();
}

function shapeOf(node: LiteElement): string {
  switch (node.kind) {
    case "path":
      return node.attributes.d ?? "";
    case "rect":
      return rectangle(node);
    case "line":
      return bar(
        [
          measure(node, "x1"),
          measure(node, "y1"),
          measure(node, "x2"),
          measure(node, "y2"),
        ],
        measure(node, "stroke-width") || RULE_WIDTH,
      );
    case "svg":
      return clipped(node, outlineOf(node));
    default:
      throw new Error(`No outline for <${node.kind}>`);
  }
}

/** All that a MathJax element draws, as one path: a phone then needs one view for it, not dozens. */
export function outlineOf(parent: LiteElement, inherited = ""): string {
  return childrenOf(parent)
    .map((node) => {
      const transform = `${inherited} ${node.attributes.transform ?? ""}`;
      return node.kind === "g"
        ? outlineOf(node, transform)
        : svgpath(shapeOf(node)).abs().transform(transform).toString();
    })
    .join("");
}
