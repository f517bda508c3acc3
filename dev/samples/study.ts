import { randomUUID } from "node:crypto";
import type { RecordStore } from "@/lib/store/record-store";
import { logStudy } from "@/lib/study/log";
import { finishWrites } from "@/lib/study/topics";
import type { MockSection } from "@/shared/mocks/records";
import { PROFILE_ID } from "@/shared/study/ids";
import type { ExamType } from "@/shared/syllabus/exam-type";
import { trackOf, upcomingDates } from "@/shared/syllabus/syllabus";
import type { Section } from "@/shared/syllabus/types";
import { addDays, localDay } from "@/shared/time/day";

export interface SampleStudent {
  examType: ExamType;
  track: string | null;
  dailyMinutes: number;
  streak: number;
  /** The share of right answers in each section of the first paper, at the first mock exam. */
  skill: number[];
  /** How each weekly mock exam differed from that. */
  form: number[];
}

/** Of the daily goal, day by day. */
const effort = [0.9, 1, 0.6, 1.1, 0.8, 0.5, 1];

function mockSection({ id, questions }: Section, share: number): MockSection {
  const correct = Math.round(questions * Math.min(share, 0.95));
  const wrong = Math.round((questions - correct) * 0.55);
  return { section: id, correct, wrong, blank: questions - correct - wrong };
}

export async function writeStudyHistory(
  store: RecordStore,
  student: SampleStudent,
  now: Date,
): Promise<void> {
  const { examType, track, dailyMinutes, streak, skill, form } = student;
  const today = localDay(now);
  const examDate =
    upcomingDates(examType, today)[0]?.date ?? addDays(today, 160);
  const { subjects, papers } = trackOf(student);
  await store.put("profile", PROFILE_ID, {
    examType,
    track,
    examDate,
    dailyMinutes,
  });

  const finished = subjects.flatMap(({ topics }, place) =>
    topics.slice(0, topics.length * (0.45 - 0.1 * (place % 4))),
  );
  await store.write(
    finishWrites(
      finished.map(({ id }) => id),
      true,
    ),
  );

  for (let daysAgo = 1; daysAgo <= streak; daysAgo++) {
    const minutes =
      5 * Math.round((dailyMinutes * effort[daysAgo % effort.length]!) / 5);
    await logStudy(
      store,
      {
        key: randomUUID(),
        date: addDays(today, -daysAgo),
        minutes,
        questionsSolved: Math.round(minutes * 0.4),
      },
      now,
    );
  }

  const paper = papers[0]!;
  for (const [week, change] of form.entries()) {
    await store.put("mockExam", randomUUID(), {
      examType,
      paper: paper.id,
      date: addDays(today, 4 - 7 * (form.length - week)),
      sections: paper.sections.map((section, place) =>
        mockSection(section, skill[place % skill.length]! + change),
      ),
    });
  }
}
