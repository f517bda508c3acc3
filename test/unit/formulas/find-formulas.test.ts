import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findFormulas } from "@/lib/formulas/find-formulas";
import { plainText } from "@/lib/formulas/plain-text";

const tex = String.raw;
const inline = (text: string) => ({ tex: text, display: false });
const block = (text: string) => ({ tex: text, display: true });

describe("delimiters", () => {
  test.each([
    ["$x^2$", inline("x^2")],
    ["$ x + 1 $", inline("x + 1")],
    ["$5$", inline("5")],
    ["$|x-3|=5$", inline("|x-3|=5")],
    [tex`$\$5 + x$`, inline(tex`\$5 + x`)],
    [tex`$\text{yol ve zaman}$`, inline(tex`\text{yol ve zaman}`)],
    [tex`\(a_1*b_1\)`, inline("a_1*b_1")],
    ["$$x^2$$", block("x^2")],
    ["$$\na\n- b\n$$", block("a\n- b")],
    [tex`\[a\\[2pt]b\]`, block(tex`a\\[2pt]b`)],
    [
      tex`\begin{cases}1\\2\end{cases}`,
      block(tex`\begin{cases}1\\2\end{cases}`),
    ],
    [tex`\frac{1}{\sqrt{2}}`, inline(tex`\frac{1}{\sqrt{2}}`)],
  ])("finds %s", (written, formula) => {
    expect(findFormulas(`Önce ${written}, sonra`)).toEqual([
      "Önce ",
      formula,
      ", sonra",
    ]);
  });

  test.each([
    "It costs $5 and the other costs $10.",
    "Between $5-$10, or $1,200.50/$1,300.",
    "Kalem 5$, defter 10$ ediyor.",
    "5$'a aldı, 10$'a sattı.",
    "5 $ + 10 $ = 15 $",
    "Fiyatı 5 $ ve indirimli fiyatı 4 $ olur.",
    "$5 + $10 = $15",
    "US$ 20 or US$ 30",
    "A $5 pen.\nA $10 book.",
    "Write `$x$` or\n```\n\\(x\\)\n```",
    tex`C:\Users\elif`,
  ])("leaves %s as text", (text) => {
    expect(findFormulas(text)).toEqual([text]);
  });

  test("tells a price from a formula on the same line", () => {
    expect(findFormulas("A pen is $5, so $x=5$ and 3 $y$ cost $15.")).toEqual([
      "A pen is $5, so ",
      inline("x=5"),
      " and 3 ",
      inline("y"),
      " cost $15.",
    ]);
  });
});

describe("a broken formula", () => {
  test.each([
    [
      tex`Kök \(x=\frac{3}{4} olur ve \(y=2\) kalır.`,
      "Kök x=3/4 olur ve y=2 kalır.",
    ],
    [
      tex`Kök $x=\frac{3}{4} olur ve sonra $y=2$ kalır.`,
      "Kök x=3/4 olur ve sonra y=2 kalır.",
    ],
    ["$$x=1\nSonra şunu buluruz:\n$$y=2$$", "x=1 Sonra şunu buluruz: y=2"],
    [tex`Yani x=2\) olur.`, "Yani x=2 olur."],
    [tex`Yani \[x=\sqrt{5`, "Yani x=√5"],
  ])("leaves its line readable: %s", (written, shown) => {
    expect(plainText(written)).toBe(shown);
  });
});

describe("generated answers", () => {
  const words = fc.constantFrom(
    "her iki tarafı",
    "şimdi sıra sende.",
    "it costs $5 for each one",
    "kalem 12$ olarak verilmiş",
    "öyleyse sonuç\n\nşöyle bulunur",
  );
  const formula = fc
    .tuple(
      fc.constantFrom(
        "x",
        "2x+3=7",
        tex`\frac{a+b}{2}`,
        "|x-3|_1",
        tex`\text{ışık hızı}`,
      ),
      fc.constantFrom(
        ["$", "$"],
        ["$$", "$$"],
        ["\\(", "\\)"],
        ["\\[\n", "\n\\]"],
      ),
    )
    .map(([text, [open, close]]) => ({
      written: open + text + close,
      formula: { tex: text, display: open === "$$" || open === "\\[\n" },
    }));
  const answer = fc.array(fc.tuple(words, formula), {
    minLength: 1,
    maxLength: 5,
  });
  const formulasIn = (text: string, isStreaming: boolean) =>
    findFormulas(text, isStreaming).filter((each) => typeof each !== "string");

  test("show, wherever the stream has got to, only whole formulas and no TeX", () => {
    fc.assert(
      fc.property(answer, (parts) => {
        const text = parts
          .map(([lead, each]) => `${lead} ${each.written} `)
          .join("");
        const formulas = parts.map(([, each]) => each.formula);
        expect(formulasIn(text, false)).toEqual(formulas);
        for (let end = 0; end <= text.length; end++) {
          const soFar = text.slice(0, end);
          const found = formulasIn(soFar, true);
          expect(found).toEqual(formulas.slice(0, found.length));
          const prose = findFormulas(soFar, true).filter(
            (each) => typeof each === "string",
          );
          expect(prose.join("").replace(/\$5|12\$/g, "")).not.toMatch(
            /[\\{}$]/,
          );
        }
      }),
      { seed: 7, numRuns: 150 },
    );
  });
});
