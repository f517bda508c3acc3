import type { MockExam } from "@/shared/mocks/records";
import { subjectRatios, weakSubjects } from "@/shared/mocks/weakness";
import { finishedTopicIds } from "@/shared/study/progress";
import type { Profile, StudyLog, TopicProgress } from "@/shared/study/records";
import { streakOf } from "@/shared/study/streak";
import { weekTotals } from "@/shared/study/totals";
import { trackOf } from "@/shared/syllabus/syllabus";
import type { Day } from "@/shared/time/day";
import { z } from "@/shared/zod";

/** All that a parent learns of a student's work. */
export const reportSchema = z.object({
  /** This week's, like the minutes. */
  questionsSolved: z.int(),
  minutesThisWeek: z.int(),
  streak: z.int(),
  /** Null until there is a mock exam. */
  weakTopics: z
    .array(z.object({ subject: z.string(), topics: z.array(z.string()) }))
    .nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export interface ReportSources {
  profile: Profile | null;
  logs: readonly StudyLog[];
  mocks: readonly MockExam[];
  progress: readonly TopicProgress[];
}

function weakTopicsOf({
  profile,
  mocks,
  progress,
}: ReportSources): Report["weakTopics"] {
  const ratios = profile && subjectRatios(profile.examType, mocks);
  if (!profile || !ratios?.size) return null;
  return weakSubjects(trackOf(profile), ratios, finishedTopicIds(progress)).map(
    ({ subject, topics }) => ({
      subject: subject.name,
      topics: topics.map(({ name }) => name),
    }),
  );
}

export function reportOf(sources: ReportSources, today: Day): Report {
  const { minutes, questionsSolved } = weekTotals(sources.logs, today);
  return {
    questionsSolved,
    minutesThisWeek: minutes,
    streak: streakOf(sources.logs, today).streak,
    weakTopics: weakTopicsOf(sources),
  };
}
