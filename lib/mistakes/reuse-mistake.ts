import { type Mistake, toMistake } from "@/shared/mistakes/mistake";

const built = new WeakMap<object, { from: unknown[]; mistake: Mistake }>();

/** Gives the same object while its records are unchanged, so one edit replays and redraws one mistake. */
export const reuseMistake: typeof toMistake = (
  item,
  crop,
  attempts,
  examDate,
) => {
  const from = [crop, examDate, ...attempts];
  const last = built.get(item);
  if (
    last?.from.length === from.length &&
    last.from.every((part, at) => part === from[at])
  ) {
    return last.mistake;
  }
  const mistake = toMistake(item, crop, attempts, examDate);
  built.set(item, { from, mistake });
  return mistake;
};
