import { addCounts, questionsIn, type AnswerCounts } from "@/shared/mocks/net";
import type { MockExam, MockSection } from "@/shared/mocks/records";
import { entriesIn, overfilled } from "@/shared/mocks/validate";
import { findPaper } from "@/shared/syllabus/syllabus";
import type { Part, Section } from "@/shared/syllabus/types";
import type { Day } from "@/shared/time/day";
import { daySchema } from "@/shared/time/day-schema";

export const COUNT_NAMES = ["correct", "wrong", "blank"] as const;
export type TypedCounts = Partial<Record<keyof AnswerCounts, string>>;

/** A mock exam as it is being typed. */
export interface MockDraft {
  paper: string;
  date: string;
  /** By the id of a section or a part. */
  typed: Record<string, TypedCounts>;
  /** The sections that are entered subject by subject. */
  split: string[];
}

export interface SectionReading {
  /** Empty if the section was not taken. */
  entries: MockSection[];
  problem?:
    { kind: "notCount" } | { kind: "tooMany"; name: string; questions: number };
}

export function rowsOf(section: Section, draft: MockDraft): (Section | Part)[] {
  return draft.split.includes(section.id) ? section.parts : [section];
}

/** Reads a section's fields. An empty blank takes the questions that are left. */
export function readSection(
  section: Section,
  draft: MockDraft,
): SectionReading {
  const rows = rowsOf(section, draft)
    .map((row) => ({
      row,
      texts: COUNT_NAMES.map(
        (name) => draft.typed[row.id]?.[name]?.trim() ?? "",
      ),
    }))
    .filter(({ texts }) => texts.some(Boolean));
  if (rows.some(({ texts }) => texts.some((text) => !/^\d*$/.test(text))))
    return { entries: [], problem: { kind: "notCount" } };

  const given = rows.map(({ row, texts: [correct, wrong, blank] }) => ({
    entry: {
      section: row.id,
      correct: Number(correct),
      wrong: Number(wrong),
      blank: Number(blank),
    },
    fillTo: blank === "" ? row.questions : 0,
  }));
  const entries = given.map(({ entry }) => entry);
  const over = overfilled(section, entries);
  if (over)
    return {
      entries: [],
      problem: { kind: "tooMany", name: over.name, questions: over.questions },
    };

  for (const { entry, fillTo } of given) {
    const room = section.questions - questionsIn(addCounts(entries));
    entry.blank += Math.max(0, Math.min(room, fillTo - questionsIn(entry)));
  }
  return { entries };
}

export type DraftProblem = "date" | "counts" | "empty";

/** Why the mock cannot be saved yet. */
export function problemOf(
  { date }: MockDraft,
  readings: SectionReading[],
  today: Day,
): DraftProblem | undefined {
  if (!daySchema.safeParse(date).success || date > today || date < "2000")
    return "date";
  if (readings.some(({ problem }) => problem)) return "counts";
  return readings.some(({ entries }) => entries.length > 0)
    ? undefined
    : "empty";
}

/** No further digit could give a possible count, so the cursor can move on. */
export function isCompleteCount(text: string, questions: number): boolean {
  return (
    /^\d+$/.test(text) && (text.length >= 2 || Number(text) * 10 > questions)
  );
}

export function draftOf({ paper, date, sections }: MockExam): MockDraft {
  const whole = findPaper(paper)?.sections ?? [];
  const typed = Object.fromEntries(
    sections.map(({ section, correct, wrong }): [string, TypedCounts] => [
      section,
      { correct: `${correct}`, wrong: `${wrong}` },
    ]),
  );
  const split = whole
    .filter((section) =>
      entriesIn(section, sections).some(
        (entry) => entry.section !== section.id,
      ),
    )
    .map(({ id }) => id);
  const draft = { paper, date, typed, split };
  // A blank that would fill itself in stays empty, so that it follows a corrected count.
  const filled = whole.flatMap(
    (section) => readSection(section, draft).entries,
  );
  for (const { section, blank } of sections) {
    if (filled.find((entry) => entry.section === section)?.blank !== blank)
      typed[section] = { ...typed[section], blank: `${blank}` };
  }
  return draft;
}
