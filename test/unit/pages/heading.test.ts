import fc from "fast-check";
import { expect, test } from "vitest";
import { matchHeadings } from "@/shared/pages/heading";
import { type ExamType, examTypeSchema } from "@/shared/syllabus/exam-type";
import { examOf, findTopic } from "@/shared/syllabus/syllabus";

function match(examType: ExamType, headings: string[]) {
  const { topicId, subjectId } = matchHeadings(headings, examType);
  return [findTopic(topicId ?? "")?.name ?? null, subjectId];
}

test.each<[ExamType, string[], string, string]>([
  ["YKS", ["ÜSLÜ SAYILAR"], "Üslü Sayılar", "yks.tyt-matematik"],
  [
    "YKS",
    ["  uslu  sayılar - II", "TEST 3"],
    "Üslü Sayılar",
    "yks.tyt-matematik",
  ],
  [
    "YKS",
    ["TYT", "KÜMELER"],
    "Kümeler ve Kartezyen Çarpım",
    "yks.tyt-matematik",
  ],
  ["YKS", ["AYT", "Mutlak Değer"], "Mutlak Değer", "yks.ayt-matematik"],
  ["YKS", ["Fizik: Kaldırma Kuvveti"], "Kaldırma Kuvveti", "yks.tyt-fizik"],
  [
    "KPSS",
    ["RASYONEL SAYILAR"],
    "Rasyonel ve Ondalık Sayılar",
    "kpss.matematik",
  ],
  [
    "LGS",
    ["8. SINIF", "KAREKÖKLÜ İFADELER - 4"],
    "Kareköklü İfadeler",
    "lgs.matematik",
  ],
  ["LGS", ["2. Ünite: DNA ve Genetik Kod", "Kalıtım"], "Kalıtım", "lgs.fen"],
])("%s %j names its topic", (exam, headings, topic, subject) => {
  expect(match(exam, headings)).toEqual([topic, subject]);
});

test.each<[ExamType, string[], string | null]>([
  ["YKS", ["PROBLEMLER"], "yks.tyt-matematik"],
  ["YKS", ["2025-TYT/TEM", "TEMEL MATEMATİK TESTİ"], "yks.tyt-matematik"],
  ["LGS", ["TÜRKÇE"], "lgs.turkce"],
  ["LGS", ["Üslü İfadeler", "Veri Analizi"], "lgs.matematik"],
  ["YKS", ["Mutlak Değer"], null],
  ["YKS", ["Tam Kare Sayılar"], null],
  ["YKS", ["Sayılar"], null],
  ["YKS", ["Limit Yayınları"], null],
  ["YKS", ["DENEME SINAVI", "TEST 1"], null],
])(
  "%s %j gives no topic, and a subject only where it is certain",
  (exam, headings, subject) => {
    expect(match(exam, headings)).toEqual([null, subject]);
  },
);

test("a logo is not offered as the page's heading", () => {
  expect(matchHeadings(["kalem"], "LGS").heading).toBeNull();
  expect(matchHeadings(["kalem", "3. DENEME"], "LGS").heading).toBe(
    "3. DENEME",
  );
});

test.each(examTypeSchema.options)(
  "no %s topic's name is ever taken for another topic",
  (examType) => {
    for (const { id, name, subjectId } of examOf(examType).subjects.flatMap(
      ({ topics }) => topics,
    )) {
      const found = matchHeadings([name.toLocaleUpperCase("tr")], examType);
      expect([id, null], name).toContain(found.topicId);
      expect([subjectId, null], name).toContain(found.subjectId);
    }
  },
);

test("any text gives a topic of its own subject, or none", () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: "binary" }), { maxLength: 3 }),
      (headings) => {
        const { topicId, subjectId } = matchHeadings(
          [...headings, "Fiilimsiler"],
          "LGS",
        );
        return topicId === null || findTopic(topicId)?.subjectId === subjectId;
      },
    ),
    { seed: 1 },
  );
});
