import { examTypeSchema } from "@/shared/syllabus/exam-type";
import { addDays, type Day } from "@/shared/time/day";
import { z } from "@/shared/zod";
import {
  type DayMode,
  dayModeSchema,
  MAX_DAILY_MINUTES,
  MAX_LOG_QUESTIONS,
  MIN_DAILY_MINUTES,
  type Profile,
} from "./records";
import type { StudyTotals } from "./totals";

/** Further than this is a slip in the year. */
const FURTHEST_EXAM_DAYS = 5 * 366;

export type ExamSettings = Omit<Profile, "timezone">;

/** As typed. An empty text is a choice not yet made. */
export interface ExamForm {
  examType: string;
  /** Null for an exam with one track. */
  track: string | null;
  examDate: string;
  dailyMinutes: string;
  weekdays: DayMode[];
}

export interface StudyLogForm {
  minutes: string;
  questionsSolved: string;
}

function typedCount(
  min: number,
  max: number,
  error: string,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d*$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));
}

export function examFormSchema(today: Day): z.ZodType<ExamSettings, ExamForm> {
  return z.object({
    examType: z.string().min(1, "exam_required").pipe(examTypeSchema),
    track: z.string().min(1, "track_required").nullable(),
    examDate: z.iso
      .date({ error: "exam_date_invalid", abort: true })
      .refine((date) => date >= today, "exam_date_past")
      .refine(
        (date) => date <= addDays(today, FURTHEST_EXAM_DAYS),
        "exam_date_far",
      ),
    dailyMinutes: typedCount(
      MIN_DAILY_MINUTES,
      MAX_DAILY_MINUTES,
      "daily_minutes_range",
    ),
    weekdays: z.array(dayModeSchema).length(7),
  });
}

export const studyLogFormSchema: z.ZodType<StudyTotals, StudyLogForm> =
  z.object({
    minutes: typedCount(1, MAX_DAILY_MINUTES, "log_minutes_range"),
    questionsSolved: typedCount(0, MAX_LOG_QUESTIONS, "log_questions_range"),
  });
