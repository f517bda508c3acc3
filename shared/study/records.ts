import { examTypeSchema } from "@/shared/syllabus/exam-type";
import { daySchema } from "@/shared/time/day-schema";
import { z } from "@/shared/zod";

export const MIN_DAILY_MINUTES = 30;
export const MAX_DAILY_MINUTES = 720;
export const MAX_LOG_MINUTES = 1440;
export const MAX_LOG_QUESTIONS = 2000;
export const DEFAULT_TIMEZONE = "Europe/Istanbul";

const syllabusId = z.string().min(1).max(100);

export const dayModeSchema = z.enum(["full", "light", "mock"]);
export type DayMode = z.infer<typeof dayModeSchema>;

/** `streak` and `lastStudyDate` are derived from the study logs. */
export const profileSchema = z.object({
  examType: examTypeSchema,
  track: syllabusId.nullable().default(null),
  examDate: daySchema,
  dailyMinutes: z.int().min(MIN_DAILY_MINUTES).max(MAX_DAILY_MINUTES),
  timezone: z.string().min(1).max(64).default(DEFAULT_TIMEZONE),
  /** Monday first. Without it, every day is a full one. */
  weekdays: z.array(dayModeSchema).length(7).optional(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Its id is the topic's. */
export const topicProgressSchema = z.object({
  topicId: syllabusId,
  finished: z.boolean(),
  /** The day on which the student pulled this topic ahead of its turn. */
  pulledOn: daySchema.optional(),
});
export type TopicProgress = z.infer<typeof topicProgressSchema>;

/** Plans, tasks and study logs are grouped by their week's Monday: `2027-01-04~…`. */
export const planSchema = z.object({
  weekStart: daySchema,
  generatedAt: z.iso.datetime({ offset: true }),
  status: z.enum(["active", "superseded"]),
  /** The first day that it plans. */
  from: daySchema.optional(),
  /** A digest of what it was built from, which tells when it is out of date. */
  basis: z.string().max(64).optional(),
  taskCount: z.int().min(0).optional(),
});
export type Plan = z.infer<typeof planSchema>;

export const taskKindSchema = z.enum(["study", "practice", "review"]);
export type TaskKind = z.infer<typeof taskKindSchema>;

/** `done` and `doneAt` are derived from the study log with the same id. */
export const taskSchema = z.object({
  planId: z.string().max(200),
  date: daySchema,
  topicId: syllabusId.nullable(),
  kind: taskKindSchema,
  minutes: z.int().min(1).max(MAX_DAILY_MINUTES),
  /** Its place in its day. */
  position: z.int().min(0).max(1000).default(0),
  /** What a task with no topic is about: a mock exam's paper or section, or a subject. */
  covers: syllabusId.optional(),
  /** How many questions a mock exam holds. */
  questions: z.int().min(1).max(MAX_LOG_QUESTIONS).optional(),
  /** The last task of its kind that the plan has for its topic. */
  endsStep: z.boolean().optional(),
});
export type Task = z.infer<typeof taskSchema>;

/** One entry: a ticked task, under that task's id, or study done outside the plan. */
export const studyLogSchema = z.object({
  date: daySchema,
  minutes: z.int().min(0).max(MAX_LOG_MINUTES),
  questionsSolved: z.int().min(0).max(MAX_LOG_QUESTIONS).default(0),
  loggedAt: z.iso.datetime({ offset: true }).optional(),
  /** A copy of the ticked task, so that it outlives its plan. */
  task: taskSchema.optional(),
  /** Set when a round of the mistake notebook wrote the entry. */
  source: z.literal("mistakes").optional(),
});
export type StudyLog = z.infer<typeof studyLogSchema>;

export const studyKinds = {
  profile: profileSchema,
  topicProgress: topicProgressSchema,
  plan: planSchema,
  task: taskSchema,
  studyLog: studyLogSchema,
};
