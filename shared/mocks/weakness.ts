import { addCounts, netScore, questionsIn } from "@/shared/mocks/net";
import type { MockExam, MockSection } from "@/shared/mocks/records";
import type { ExamType } from "@/shared/syllabus/exam-type";
import { examOf, findPart, findSection } from "@/shared/syllabus/syllabus";
import type { Subject, Topic, Track } from "@/shared/syllabus/types";

export const RECENT_MOCKS = 3;
export const WEAK_BELOW = 0.5;
const TOPICS_NAMED = 3;

export function newestFirst<Mock extends MockExam>(
  mocks: readonly Mock[],
): Mock[] {
  const when = ({ date, createdAt = "" }: MockExam): string => date + createdAt;
  return [...mocks].sort(
    (a, b) => Number(when(a) < when(b)) - Number(when(a) > when(b)),
  );
}

/** How many questions an entry stands for. A part whose size varies by year has as many as were entered. */
export function questionsOf(entry: MockSection): number {
  const part = findPart(entry.section);
  if (part?.approximate) return questionsIn(entry) || part.questions;
  return (part ?? findSection(entry.section))?.questions ?? questionsIn(entry);
}

/** Net per question: 1 is everything right, and it can be negative. */
export function netRatio(
  examType: ExamType,
  entries: readonly MockSection[],
): number {
  const net = netScore(examType, addCounts(entries));
  return net / entries.reduce((sum, entry) => sum + questionsOf(entry), 0);
}

function subjectsOf({ section }: MockSection): Set<string> {
  const part = findPart(section);
  return new Set(
    (part ? [part] : findSection(section)?.parts)?.map(
      ({ subjectId }) => subjectId,
    ),
  );
}

/** Each subject's net ratio over the last three mocks of its paper. A subject never taken is absent. */
export function subjectRatios(
  examType: ExamType,
  mocks: readonly MockExam[],
): Map<string, number> {
  const ordered = newestFirst(mocks);
  const recent = examOf(examType).papers.flatMap(({ id }) =>
    ordered.filter(({ paper }) => paper === id).slice(0, RECENT_MOCKS),
  );
  const bySubject = new Map<string, MockSection[]>();
  for (const entry of recent.flatMap(({ sections }) => sections)) {
    for (const subjectId of subjectsOf(entry))
      bySubject.set(subjectId, [...(bySubject.get(subjectId) ?? []), entry]);
  }
  return new Map(
    [...bySubject].map(([subjectId, entries]) => [
      subjectId,
      netRatio(examType, entries),
    ]),
  );
}

export interface WeakSubject {
  subject: Subject;
  ratio: number;
  /** Where to begin: unfinished topics first, and of those the ones the exam asks most about. */
  topics: Topic[];
}

/** Weakest first. */
export function weakSubjects(
  track: Track,
  ratios: ReadonlyMap<string, number>,
  finished: ReadonlySet<string>,
): WeakSubject[] {
  return track.subjects
    .map((subject) => ({ subject, ratio: ratios.get(subject.id) ?? 1 }))
    .filter(({ ratio }) => ratio < WEAK_BELOW)
    .sort((a, b) => a.ratio - b.ratio)
    .map((weak) => ({
      ...weak,
      topics: [...weak.subject.topics]
        .sort(
          (a, b) =>
            Number(finished.has(a.id)) - Number(finished.has(b.id)) ||
            b.weight - a.weight,
        )
        .slice(0, TOPICS_NAMED),
    }));
}
