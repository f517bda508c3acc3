import { idInWeek } from "@/shared/study/ids";
import { totalMinutes } from "@/shared/study/totals";
import type { Day } from "@/shared/time/day";
import { SHORTEST_BLOCK } from "./blocks";
import { budgetOn } from "./calendar";
import { depthOn } from "./pace";
import type { Student } from "./student";
import type { PlannedTask, Work } from "./task";

/** One day while it is being filled. */
export class DaySheet {
  readonly tasks: PlannedTask[];
  readonly budget: number;
  private knownDepth?: number;
  private readonly idPrefix: string;

  constructor(
    readonly student: Student,
    readonly day: Day,
    done: readonly PlannedTask[],
  ) {
    this.tasks = [...done];
    this.budget = budgetOn(student.profile, day);
    this.idPrefix = idInWeek(day, day);
  }

  get depth(): number {
    return (this.knownDepth ??= depthOn(this.student, this.day));
  }

  get room(): number {
    return this.budget - totalMinutes(this.tasks);
  }

  get isFull(): boolean {
    return this.room < SHORTEST_BLOCK;
  }

  /** Whether the day has work on this topic, subject, section or paper itself. */
  holds(id: string): boolean {
    return this.tasks.some(
      ({ topicId, covers }) => topicId === id || covers === id,
    );
  }

  subjectOf({ topicId }: Work): string | undefined {
    return topicId
      ? this.student.course.lessons.get(topicId)?.subjectId
      : undefined;
  }

  minutesOn(subjectId: string): number {
    return totalMinutes(
      this.tasks.filter((task) => this.subjectOf(task) === subjectId),
    );
  }

  add(work: Work): void {
    this.keep({
      id: this.idFor(work),
      date: this.day,
      position: this.tasks.length,
      ...work,
    });
  }

  keep(task: PlannedTask): void {
    this.tasks.push(task);
    this.student.ledger.enter(task);
  }

  /** Derived from the work, so that two devices that plan the same day agree. */
  private idFor({ topicId, covers, kind }: Work): string {
    const stem = `${this.idPrefix}_${topicId ?? covers ?? "mistakes"}_${kind}`;
    const alike = this.tasks.filter(
      (task) => task.topicId === topicId && task.covers === covers,
    );
    let ordinal = 1;
    while (alike.some(({ id }) => id === `${stem}_${ordinal}`)) ordinal += 1;
    return `${stem}_${ordinal}`;
  }
}
