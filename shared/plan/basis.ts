import { trackOf } from "@/shared/syllabus/syllabus";
import { weekdayModes } from "./calendar";
import type { PlanInput } from "./student";

/** A digest of all that a plan depends on. Today's ticks are left out: they change no plan. */
export function basisOf(input: PlanInput): string {
  const { progress, logs, today, mistakeMinutes } = input;
  const topics = progress
    .filter(({ finished, pulledOn }) => finished || pulledOn)
    .map(
      ({ topicId, finished, pulledOn }) => `${topicId} ${finished || pulledOn}`,
    )
    .sort();
  const doneBefore = logs.filter(
    ({ task }) => task && task.date < today,
  ).length;
  return `${aimsOf(input)}.${digest([topics, doneBefore, mistakeMinutes])}`;
}

/** Whether a plan was built for the same exam, time and weak sections. */
export function hasSameAims(
  basis: string | undefined,
  input: PlanInput,
): boolean {
  return basis?.split(".")[0] === aimsOf(input);
}

function aimsOf({ profile, ratios }: PlanInput): string {
  const track = trackOf(profile);
  return digest([
    track.id,
    profile.examDate,
    profile.dailyMinutes,
    weekdayModes(profile),
    track.subjects.map(({ id }) => ratios.get(id)?.toFixed(3)),
  ]);
}

/** 32-bit FNV-1a. */
function digest(value: unknown): string {
  const text = JSON.stringify(value);
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}
