import type { StudyLog, TaskKind } from "@/shared/study/records";
import { type Day, daysBetween } from "@/shared/time/day";
import type { Work } from "./task";

export interface TopicHistory {
  minutes: Record<TaskKind, number>;
  ended: Record<TaskKind, boolean>;
  /** The last day of study or practice, from which its review is timed. */
  learnedOn: Day | null;
  lastDay: Day;
}

const NEVER_DAYS = 365;

type DatedWork = Work & { date: Day };

/** The work done so far. The planner also enters what it plans, so that each day follows the last. */
export class Ledger {
  private readonly topics = new Map<string, TopicHistory>();
  private readonly days = new Map<Day, DatedWork[]>();
  private readonly covered = new Map<string, Day>();

  constructor(logs: readonly StudyLog[]) {
    for (const { task } of logs) if (task) this.enter(task);
  }

  enter(work: DatedWork): void {
    const { date, topicId, covers } = work;
    const day = this.days.get(date);
    if (day) day.push(work);
    else this.days.set(date, [work]);
    if (covers && date > (this.covered.get(covers) ?? "")) {
      this.covered.set(covers, date);
    }
    if (topicId) this.enterTopic(topicId, work);
  }

  historyOf(topicId: string): TopicHistory | undefined {
    return this.topics.get(topicId);
  }

  /** Null once the topic has been studied, practised and reviewed. */
  nextStep(topicId: string): TaskKind | null {
    const ended = this.topics.get(topicId)?.ended;
    if (!ended?.study) return "study";
    if (!ended.practice) return "practice";
    return ended.review ? null : "review";
  }

  /** Whether the topic still needs study or practice. */
  isLearning(topicId: string): boolean {
    const ended = this.topics.get(topicId)?.ended;
    return !(ended?.study && ended.practice);
  }

  /** Days since a paper or section was sat as a mock exam, or a subject was recapped. */
  daysUncovered(id: string, day: Day): number {
    const last = this.covered.get(id);
    return last ? daysBetween(last, day) : NEVER_DAYS;
  }

  /** Each earlier day's work, latest first. Days with none are left out, so a break moves nothing. */
  studyDaysBefore(day: Day, count: number): Work[][] {
    return [...this.days.keys()]
      .filter((date) => date < day)
      .sort()
      .slice(-count)
      .reverse()
      .map((date) => this.days.get(date)!);
  }

  private enterTopic(
    topicId: string,
    { date, kind, minutes, endsStep }: DatedWork,
  ): void {
    const history = this.topics.get(topicId) ?? {
      minutes: { study: 0, practice: 0, review: 0 },
      ended: { study: false, practice: false, review: false },
      learnedOn: null,
      lastDay: date,
    };
    history.minutes[kind] += minutes;
    if (endsStep) history.ended[kind] = true;
    if (kind !== "review" && date > (history.learnedOn ?? ""))
      history.learnedOn = date;
    if (date > history.lastDay) history.lastDay = date;
    this.topics.set(topicId, history);
  }
}
