import fc from "fast-check";
import { diligent, patchy, simulate } from "@/bench/plan/simulate";
import type { PlanInput } from "@/shared/plan/student";
import type { PlannedTask } from "@/shared/plan/task";
import {
  dayModeSchema,
  type Profile,
  profileSchema,
} from "@/shared/study/records";
import { examTypeSchema } from "@/shared/syllabus/exam-type";
import { examOf, findTopic, trackOf } from "@/shared/syllabus/syllabus";
import { addDays } from "@/shared/time/day";

export const MONDAY = "2027-01-04";

export function inputFor(
  profile: Partial<Profile> = {},
  rest: Partial<PlanInput> = {},
): PlanInput {
  return {
    profile: profileSchema.parse({
      examType: "LGS",
      examDate: "2027-06-13",
      dailyMinutes: 120,
      ...profile,
    }),
    today: MONDAY,
    progress: [],
    logs: [],
    ratios: new Map(),
    mistakeMinutes: 0,
    ...rest,
  };
}

export const ticked = (topics: readonly { id: string }[]) =>
  topics.map(({ id }) => ({ topicId: id, finished: true }));

export const subjectOf = ({ topicId }: Pick<PlannedTask, "topicId">) =>
  findTopic(topicId ?? "")?.subjectId;

export const on = <Task extends { date: string }>(
  day: string,
  tasks: readonly Task[],
) => tasks.filter(({ date }) => date === day);

const tracks = examTypeSchema.options.flatMap((examType) =>
  examOf(examType).tracks.map(({ id }) => ({ examType, track: id })),
);

/** Any exam, 30 to 720 minutes and 0 to 500 days, some way into the plan. */
export const anyInput: fc.Arbitrary<PlanInput> = fc
  .record({
    choice: fc.constantFrom(...tracks),
    dailyMinutes: fc.integer({ min: 30, max: 720 }),
    daysLeft: fc.oneof(fc.nat(500), fc.nat(20)),
    weekday: fc.nat(6),
    weekdays: fc.option(
      fc.array(fc.constantFrom(...dayModeSchema.options), {
        minLength: 7,
        maxLength: 7,
      }),
      { nil: undefined, freq: 2 },
    ),
    finishedInTen: fc.nat(10),
    ratios: fc.array(fc.option(fc.integer({ min: -25, max: 100 })), {
      maxLength: 15,
    }),
    mistakeShare: fc.constantFrom(0, 0, 0.1, 1 / 3),
    daysLived: fc.nat(12),
    habit: fc.constantFrom(diligent, patchy),
  })
  .map(({ choice, dailyMinutes, weekdays, daysLived, ...drawn }) => {
    const { topics, subjects } = trackOf(choice);
    const today = addDays(MONDAY, drawn.weekday);
    const start = inputFor(
      {
        ...choice,
        dailyMinutes,
        weekdays,
        examDate: addDays(today, drawn.daysLeft),
      },
      {
        today: addDays(today, -daysLived),
        progress: ticked(
          topics.filter((_, index) => (index * 7) % 10 < drawn.finishedInTen),
        ),
        ratios: new Map(
          subjects.flatMap(({ id }, index) => {
            const percent = drawn.ratios[index];
            return typeof percent === "number" ? [[id, percent / 100]] : [];
          }),
        ),
        mistakeMinutes: Math.min(
          60,
          Math.floor(dailyMinutes * drawn.mistakeShare),
        ),
      },
    );
    for (const { day, input } of simulate(start, drawn.habit))
      if (day === today) return input;
    return { ...start, today };
  });
