import type { Day } from "@/shared/time/day";
import type { ExamType } from "./exam-type";

export interface Topic {
  id: string;
  examType: ExamType;
  subjectId: string;
  name: string;
  /** Its place in its subject's teaching order, from 0. */
  order: number;
  /** The chapter that books print above several topics, such as "Problemler". */
  groupName: string | null;
  /** Questions per exam, where they were counted for this topic alone. */
  avgQuestions: number | null;
  /** `avgQuestions`, or else an estimate. It weights the plan and is not a fact to show. */
  weight: number;
}

export interface Subject {
  id: string;
  name: string;
  topics: Topic[];
}

/** One subject's questions within a section, such as Fizik within Fen Bilimleri. */
export interface Part {
  id: string;
  name: string;
  questions: number;
  subjectId: string;
  /** Its count varies by year, so only its section's count is a limit. */
  approximate?: boolean;
}

export interface Section {
  id: string;
  name: string;
  questions: number;
  /** Its multiplier in the official score, where sections differ (LGS). */
  weight?: number;
  parts: Part[];
}

export interface Paper {
  id: string;
  name: string;
  durationMinutes: number;
  questions: number;
  sections: Section[];
}

/** What one candidate sits and studies. Only YKS has more than one. */
export interface Track {
  id: string;
  name: string;
  /** Cut down to the sections, and the question count, that this track answers. */
  papers: Paper[];
  subjects: Subject[];
  topics: Topic[];
}

export interface ExamDate {
  name: string;
  date: Day;
}

export interface Exam {
  examType: ExamType;
  name: string;
  wrongAnswersPerPenalty: number;
  /** 5 for A–E, 4 for A–D. */
  optionCount: number;
  /** Set where the official score counts correct answers only (YDS). */
  pointsPerCorrect?: number;
  /** Official dates, earliest first. An exam of two days has its first. */
  dates: ExamDate[];
  tracks: Track[];
  papers: Paper[];
  subjects: Subject[];
}
