import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { sectionsOf } from "@/lib/mentor/answer-sections";
import { splitQuestions } from "@/lib/mentor/split-questions";
import { answerFormat } from "@/shared/mentor/answer-format";

describe("cards", () => {
  test.each(Object.values(answerFormat))(
    "follow the format asked of the model",
    (format) => {
      const answer = `${format.question}\n${format.step}\nx\n\n${format.result} 4\n\ny`;
      expect(sectionsOf(answer)).toMatchObject([
        { type: "question", number: 7 },
        { type: "step", number: 1, body: "x" },
        { type: "result", body: "4" },
        { type: "other", body: "y" },
      ]);
    },
  );

  test.each([
    ["### Adım 2: Böl\nmetin", "Böl"],
    ["#### **2. ADIM - Böl**\nmetin", "Böl"],
    ["### 🔹 2. Böl\nmetin", "Böl"],
    ["**Step 2: Böl** metin", "Böl"],
    ["- **2. Adım:** metin", ""],
    ["**Adım 2**: metin", ""],
    ["2. adım: metin", ""],
  ])("accept %j", (answer, title) => {
    expect(sectionsOf(answer)).toEqual([
      { type: "step", number: 2, title, body: "metin" },
    ]);
  });

  test.each([
    "**Cevap: C**",
    "✅ **Doğru cevap:** C",
    "### Sonuç\n\nC",
    "Final answer: C",
  ])("read the result in %j", (answer) => {
    expect(sectionsOf(answer)).toMatchObject([{ type: "result", body: "C" }]);
  });

  test.each([
    "2. adımda işareti unutmuşsun.",
    "Sonuç olarak x artar.",
    "Cevap anahtarı yanlış olabilir.",
    "Step 2 is where it slipped.",
    "```\n### 1. adım: x\n```",
  ])("are not made of %j", (answer) => {
    expect(sectionsOf(answer)).toMatchObject([{ type: "other", body: answer }]);
  });

  test("only ever grow while an answer streams, and never show half a heading", () => {
    const part = fc.constantFrom(
      "## Soru 12\nönce bak",
      "### 1. adım: Böl\nher iki tarafı böl",
      "**Step 2: Add**\nadd them",
      "**Cevap:** dört",
    );
    fc.assert(
      fc.property(fc.array(part, { maxLength: 6 }), (parts) => {
        const answer = parts.join("\n\n");
        const types = sectionsOf(answer).map(({ type }) => type);
        expect(types).toHaveLength(parts.length);
        let before = 0;
        for (let end = 0; end <= answer.length; end++) {
          const shown = sectionsOf(answer.slice(0, end), true);
          expect(shown.map(({ type }) => type)).toEqual(
            types.slice(0, shown.length),
          );
          expect(
            shown.map(({ title, body }) => title + body).join(),
          ).not.toMatch(/[#*]/);
          expect(shown.length).toBeGreaterThanOrEqual(before);
          before = shown.length;
        }
      }),
      { seed: 3, numRuns: 80 },
    );
  });
});

describe("splitting into questions", () => {
  test("gives each question its own steps, under its printed number", () => {
    const answer =
      "## Soru 7\n### 1. adım: Böl\nx\n\n---\n**8. Soru:** y\n\nSoru 7: C";
    expect(splitQuestions(answer)).toEqual([
      { questionNumber: 7, text: "### 1. adım: Böl\nx\n\nC" },
      { questionNumber: 8, text: "y" },
    ]);
  });

  test("keeps what comes before the first question, in its note", () => {
    const answer = "Kural: üsler toplanır.\n## Soru 7\nx\n## Soru 8\ny";
    expect(splitQuestions(answer)).toEqual([
      { questionNumber: 7, text: "Kural: üsler toplanır.\n\nx" },
      { questionNumber: 8, text: "y" },
    ]);
  });

  test("takes bare numbers for questions when each has its answer", () => {
    expect(splitQuestions("**3.** Topla. Cevap: A\n4) Böl. Cevap: B")).toEqual([
      { questionNumber: 3, text: "Topla. Cevap: A" },
      { questionNumber: 4, text: "Böl. Cevap: B" },
    ]);
  });

  test("keeps the numbered steps of one question together", () => {
    const answer = "1. Topla.\n2. Böl.\n\nCevap: B";
    expect(splitQuestions(answer)).toEqual([
      { questionNumber: null, text: answer },
    ]);
  });
});
