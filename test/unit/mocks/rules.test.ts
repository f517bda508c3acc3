import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { compareMock } from "@/shared/mocks/comparison";
import { draftOf, isCompleteCount, readSection } from "@/shared/mocks/draft";
import { netScore, officialScore, totalNet } from "@/shared/mocks/net";
import { mockExamSchema } from "@/shared/mocks/records";
import { netRatio, subjectRatios, weakSubjects } from "@/shared/mocks/weakness";
import { findSection, trackOf } from "@/shared/syllabus/syllabus";

const entry = (name, correct, wrong = 0, blank = 0) => ({
  section: `yks.tyt.${name}`,
  correct,
  wrong,
  blank,
});
const tyt = (date, ...sections) => ({
  id: date,
  examType: "YKS",
  paper: "yks.tyt",
  date,
  sections,
});
const draft = (typed, split = []) => ({
  paper: "yks.tyt",
  date: "2027-01-01",
  typed,
  split,
});

describe("net", () => {
  test.each([
    ["YKS", 30, 8, 28],
    ["LGS", 15, 3, 14],
    ["LGS", 10, 1, 9.67],
    ["KPSS", 0, 5, -1.25],
    ["YDS", 60, 10, 57.5],
  ])("%s with %i correct and %i wrong is %d", (exam, correct, wrong, net) =>
    expect(netScore(exam, { correct, wrong })).toBe(net),
  );

  test("the total is rounded once, not section by section", () => {
    expect(
      totalNet({
        examType: "LGS",
        sections: Array(3).fill({ correct: 9, wrong: 1, blank: 0 }),
      }),
    ).toBe(26);
  });

  test("only YDS has an official score, which ignores wrong answers", () => {
    const sections = [{ correct: 60, wrong: 20, blank: 0 }];
    expect(officialScore({ examType: "YDS", sections })).toBe(75);
    expect(officialScore({ examType: "YKS", sections })).toBeNull();
  });
});

describe("typed counts", () => {
  const read = (counts) =>
    readSection(
      findSection("yks.tyt.turkce"),
      draft({ "yks.tyt.turkce": counts }),
    );

  test("blanks take the questions that are left, and spaces are ignored", () => {
    expect(read({ correct: " 30", wrong: "8 " }).entries).toEqual([
      entry("turkce", 30, 8, 2),
    ]);
  });

  test("an empty section was not taken, but a typed zero was", () => {
    expect(read({ correct: " " })).toEqual({ entries: [] });
    expect(read({ correct: "0" }).entries).toEqual([entry("turkce", 0, 0, 40)]);
  });

  test.each(["-1", "2,5", "2.5", "1e1", "on"])(
    "%s is not a count",
    (correct) => {
      expect(read({ correct }).problem).toEqual({ kind: "notCount" });
    },
  );

  test("a subject of fixed size has its own limit, and one that varies by year has its section's", () => {
    const readPart = (id, part, correct) =>
      readSection(
        findSection(id),
        draft({ [`${id}.${part}`]: { correct } }, [id]),
      );
    expect(readPart("yks.tyt.fen", "fizik", "8").problem).toEqual({
      kind: "tooMany",
      name: "Fizik",
      questions: 7,
    });
    expect(readPart("yks.tyt.matematik", "matematik", "32").entries).toEqual([
      entry("matematik.matematik", 32),
    ]);
  });

  test.each([
    ["4", 40, false],
    ["5", 40, true],
    ["12", 40, true],
    ["0", 40, false],
    ["3", 7, true],
    ["-1", 40, false],
  ])("%s of %i is complete: %s", (text, questions, complete) =>
    expect(isCompleteCount(text, questions)).toBe(complete),
  );

  test("what the form accepts, the server accepts, and editing reopens it unchanged", () => {
    const text = fc.oneof(fc.constant(""), fc.nat(20).map(String));
    const counts = fc.record({ correct: text, wrong: text, blank: text });
    const section = findSection("yks.tyt.matematik");
    fc.assert(
      fc.property(counts, counts, (first, second) => {
        const { entries } = readSection(
          section,
          draft(
            { [section.parts[0].id]: first, [section.parts[1].id]: second },
            [section.id],
          ),
        );
        fc.pre(entries.length > 0);
        const mock = mockExamSchema.parse(tyt("2027-01-01", ...entries));
        expect(readSection(section, draftOf(mock)).entries).toEqual(entries);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

test.each([
  [[entry("turkce", 25, 20)], "Türkçe has only 40 questions"],
  [[entry("fen", 5), entry("fen.fizik", 2)], "Fen Bilimleri is given twice"],
  [[entry("resim", 5)], 'TYT has no section "yks.tyt.resim"'],
])("an impossible mock is refused (%#)", (sections, message) => {
  expect(
    mockExamSchema.safeParse(tyt("2027-01-01", ...sections)).error.issues[0]
      .message,
  ).toBe(message);
});

describe("weakness", () => {
  const mocks = [
    tyt("2027-01-01", entry("turkce", 0)),
    tyt("2027-01-02", entry("turkce", 20), entry("fen", 4)),
    tyt("2027-01-03", entry("turkce", 10)),
    tyt("2027-01-04", entry("turkce", 30), entry("fen", 8)),
  ];

  test("only the last three mocks count, and a section that was not taken is no zero", () => {
    const ratios = subjectRatios("YKS", mocks);
    expect(ratios.get("yks.tyt-turkce")).toBe(0.5);
    expect(ratios.get("yks.tyt-fizik")).toBe(0.3);
    expect(ratios.has("yks.tyt-matematik")).toBe(false);
  });

  test("exactly half is not weak, and a finished topic gives way to unfinished ones", () => {
    const find = (finished) =>
      weakSubjects(
        trackOf({ examType: "YKS" }),
        subjectRatios("YKS", mocks),
        new Set(finished),
      );
    expect(find([]).map(({ subject }) => subject.name)).toEqual([
      "TYT Fizik",
      "TYT Kimya",
      "TYT Biyoloji",
    ]);
    const [first] = find([])[0].topics;
    expect(find([first.id])[0].topics).not.toContain(first);
  });

  test("a mock is compared like with like, and with earlier ones only", () => {
    const latest = compareMock(mocks[3], mocks);
    expect(latest.change).toBeNull();
    expect(latest.sections).toMatchObject([
      { name: "Türkçe", change: 20, weak: false },
      { name: "Fen Bilimleri", change: 4, weak: true },
    ]);
    expect(compareMock(mocks[1], mocks).trend.map(({ net }) => net)).toEqual([
      0, 24,
    ]);
  });

  test("a section entered whole compares with the same section entered by subject", () => {
    const before = tyt(
      "2027-01-01",
      entry("fen.fizik", 1),
      entry("fen.kimya", 2),
      entry("fen.biyoloji", 3),
    );
    expect(
      compareMock(tyt("2027-01-02", entry("fen", 10)), [before]),
    ).toMatchObject({ change: 4, sections: [{ change: 4, ratio: 0.4 }] });
  });
});

test("exactly half is not weak, though each net alone is rounded down", () => {
  const entries = [10, 10, 12].map((correct) => ({
    section: "lgs.sinav.fen",
    correct,
    wrong: 2,
    blank: 0,
  }));
  expect(netRatio("LGS", entries)).toBe(0.5);
});
