import type { Day } from "@/shared/time/day";
import ALES from "./data/ales.json" with { type: "json" };
import DGS from "./data/dgs.json" with { type: "json" };
import KPSS from "./data/kpss.json" with { type: "json" };
import LGS from "./data/lgs.json" with { type: "json" };
import YDS from "./data/yds.json" with { type: "json" };
import YKS from "./data/yks.json" with { type: "json" };
import type { ExamType } from "./exam-type";
import { type ExamData, expandExam } from "./expand";
import type {
  Exam,
  ExamDate,
  Paper,
  Part,
  Section,
  Subject,
  Topic,
  Track,
} from "./types";

interface ExamIndex {
  exam: Exam;
  papers: Map<string, Paper>;
  sections: Map<string, Section>;
  parts: Map<string, Part>;
  subjects: Map<string, Subject>;
  topics: Map<string, Topic>;
}

// TypeScript reads the tuples of a JSON file as plain arrays.
const data = { YKS, LGS, KPSS, ALES, DGS, YDS } as unknown as Record<
  ExamType,
  ExamData
>;
const indexes: Partial<Record<ExamType, ExamIndex>> = {};

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function buildIndex(examType: ExamType): ExamIndex {
  const exam = expandExam(examType, data[examType]);
  const sections = exam.papers.flatMap((paper) => paper.sections);
  return {
    exam,
    papers: byId(exam.papers),
    sections: byId(sections),
    parts: byId(sections.flatMap((section) => section.parts)),
    subjects: byId(exam.subjects),
    topics: byId(exam.subjects.flatMap((subject) => subject.topics)),
  };
}

function indexOf(examType: ExamType): ExamIndex {
  return (indexes[examType] ??= buildIndex(examType));
}

/** Every id starts with its exam, as in `lgs.fen`. */
const examByPrefix = new Map(
  Object.keys(data).map((name) => [name.toLowerCase(), name as ExamType]),
);

function indexHolding(id: string): ExamIndex | undefined {
  const examType = examByPrefix.get(id.slice(0, id.indexOf(".")));
  return examType && indexOf(examType);
}

export function examOf(examType: ExamType): Exam {
  return indexOf(examType).exam;
}

/** A profile's track, or the exam's first where it names none of them. */
export function trackOf(choice: {
  examType: ExamType;
  track?: string | null;
}): Track {
  const { tracks } = examOf(choice.examType);
  return tracks.find(({ id }) => id === choice.track) ?? tracks[0]!;
}

export function upcomingDates(examType: ExamType, today: Day): ExamDate[] {
  return examOf(examType).dates.filter(({ date }) => date >= today);
}

export function findPaper(id: string): Paper | undefined {
  return indexHolding(id)?.papers.get(id);
}

export function findSection(id: string): Section | undefined {
  return indexHolding(id)?.sections.get(id);
}

export function findPart(id: string): Part | undefined {
  return indexHolding(id)?.parts.get(id);
}

export function findSubject(id: string): Subject | undefined {
  return indexHolding(id)?.subjects.get(id);
}

export function findTopic(id: string): Topic | undefined {
  return indexHolding(id)?.topics.get(id);
}
