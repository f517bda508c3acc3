import fc from "fast-check";
import { expect, test } from "vitest";
import { parseMarkdown } from "@/lib/formulas/markdown";
import { plainText } from "@/lib/formulas/plain-text";
import { readableTex } from "@/lib/formulas/readable-tex";

const tex = String.raw;

test("an inline fraction stays in its line, and a formula on three lines gets its own", () => {
  expect(parseMarkdown("Kök \\(x=\\frac{3}{4}\\)\n\\[\nx^2+1\n\\]")).toEqual([
    {
      type: "paragraph",
      spans: [{ text: "Kök " }, { tex: tex`x=\frac{3}{4}`, display: false }],
    },
    { type: "formula", formula: { tex: "x^2+1", display: true } },
  ]);
});

test("a formula's bars do not part a table's cell", () => {
  expect(parseMarkdown("| a | b |\n|-|-|\n| $|x|$ | 2 |")).toMatchObject([
    {
      rows: [
        [[{ text: "a" }], [{ text: "b" }]],
        [[{ tex: "|x|" }], [{ text: "2" }]],
      ],
    },
  ]);
});

test.each([
  "2*3*4 = 24",
  "a<b ve c>d",
  "|x-3|=5",
  "~5 ile ~7 arası",
  "[x+1](x-2) = 0",
  "She ____ to school and ____ back.",
  "<img src=x onerror=alert(1)> <script>alert(1)</script>",
])("shows %s as written", (text) => {
  expect(plainText(text)).toBe(text);
});

test("keeps only the words of a link or an image", () => {
  expect(
    plainText("![şekil](https://example.com/a.png) [bak](javascript:x)"),
  ).toBe("şekil bak");
});

test("keeps a list's own numbers", () => {
  expect(plainText("3. B\n7. D")).toBe("3. B 7. D");
});

test.each(["Bu **önem", "Bu **önem*", "Bu **önem**", "Bu **önem "])(
  "shows the half-streamed %s as bold",
  (text) => {
    expect(parseMarkdown(text, true)).toEqual([
      {
        type: "paragraph",
        spans: [{ text: "Bu " }, { text: "önem", bold: true }],
      },
    ]);
  },
);

test.each([
  [tex`\frac{a+b}{2}`, "(a+b)/2"],
  [tex`\frac{1}{2}x`, "(1/2)x"],
  [tex`2\frac12`, "2(1/2)"],
  [tex`1 \div \frac23 = \frac43\pi`, "1 ÷ (2/3) = (4/3)π"],
  [tex`\frac{-b\pm\sqrt{b^2-4ac}}{2a}`, "(-b±√(b²-4ac))/(2a)"],
  [tex`\sqrt[3]{8} \le 2^{x+1}`, "³√8 ≤ 2^(x+1)"],
  [tex`m(\hat{A})=30^\circ`, "m(A\u0302)=30°"],
  [tex`H_2O \text{ sıvı}`, "H₂O sıvı"],
  [tex`\left|x-3\right|=\{5\}`, "|x-3|={5}"],
  [tex`\begin{cases}1 & x>0\\2 & x<0\end{cases}`, "1 x>0; 2 x<0"],
])("reads %s as %s", (written, read) => {
  expect(readableTex(written)).toBe(read);
});

test("any mix of marks parses, and leaks no slot", () => {
  const mark = fc.constantFrom(
    ...tex`$ $$ \( \) \[ \] \frac \begin{cases} \end{cases} \ { } ^ _ * ** | |-| # > - 1. x [ ]( )`.split(
      " ",
    ),
    ..."` ``` \ue000 \ue001".split(" "),
    " ",
    "\n",
  );
  fc.assert(
    fc.property(
      fc.array(mark, { maxLength: 40, size: "max" }),
      fc.boolean(),
      (marks, isStreaming) => {
        const text = marks.join("");
        const shown =
          JSON.stringify(parseMarkdown(text, isStreaming)) + plainText(text);
        expect(shown).not.toMatch(/[\ue000\ue001]/);
      },
    ),
    { seed: 11, numRuns: 3000 },
  );
});

test.each(["> ", "- ", "1. ", "{", "\\(", "$", "\\frac{", "*a ", "[", "**_"])(
  "parses %s repeated ten thousand times",
  (mark) => {
    expect(plainText(`${mark.repeat(10_000)}\n\nson`)).toMatch(/son$/);
  },
);
