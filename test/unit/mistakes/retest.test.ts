import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { retestHtml } from "@/lib/mistakes/retest/retest-html";
import { overlapArea } from "@/shared/geometry/box";
import type { Picture } from "@/shared/mistakes/records";
import { BODY, COLUMN_WIDTH, layOutRetest } from "@/shared/mistakes/retest";

function picture(w: number, aspect: number): Picture {
  return {
    sheet: "page",
    fileId: "crop",
    aspect,
    box: { x: 0, y: 0, w, h: 0.2 },
  };
}

describe("the retest", () => {
  test("puts every question on the paper once, with room under it and nothing overlapping", () => {
    const anyPicture = fc
      .tuple(
        fc.double({ min: 0.02, max: 1, noNaN: true }),
        fc.double({ min: 0.05, max: 20, noNaN: true }),
      )
      .map(([w, aspect]) => picture(w, aspect));
    const anyQuestion = fc.record({
      pictures: fc.array(anyPicture, { maxLength: 2 }),
      text: fc
        .integer({ min: 0, max: 2000 })
        .map((words) => "soru ".repeat(words)),
    });
    fc.assert(
      fc.property(fc.array(anyQuestion, { maxLength: 12 }), (questions) => {
        const pages = layOutRetest(questions);
        expect(new Set(pages.flat().map(({ question }) => question)).size).toBe(
          questions.length,
        );
        for (const page of pages) {
          for (const { box, textTop } of page) {
            expect(overlapArea(box, BODY)).toBeCloseTo(box.w * box.h);
            expect(box.h - textTop).toBeGreaterThan(30);
            expect(
              page.filter((other) => overlapArea(other.box, box) > 0.01),
            ).toHaveLength(1);
          }
        }
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test("sets column questions side by side, and a page-wide one across both columns", () => {
    const questions = [0.9, 0.4, 0.4].map((w) => ({
      pictures: [picture(w, 2)],
      text: "",
    }));
    const [left, right, wide] = layOutRetest(questions)[0]!.map(
      ({ box }) => box,
    );
    expect([left!.w, right!.w, wide!.w]).toEqual([
      COLUMN_WIDTH,
      COLUMN_WIDTH,
      BODY.w,
    ]);
    expect(right!.y).toBe(left!.y);
  });

  test("prints a student's text as text, and the answers only on the last page", () => {
    const typed = `<img src=x> "a" & b`;
    const question = {
      pictures: [],
      covers: [],
      pin: null,
      text: typed,
      source: typed,
      answer: "D" as const,
    };
    const html = retestHtml({
      title: "Retest",
      keyTitle: "Answer key",
      date: "",
      questions: [question],
      uris: new Map(),
    });
    const [questionPages, keyPage] = html.split("Answer key");
    expect(html).not.toContain("<img");
    expect(questionPages).toContain("&#60;img src=x&#62; &#34;a&#34; &#38; b");
    expect(questionPages).not.toContain(">D<");
    expect(keyPage).toContain(">D<");
  });
});
