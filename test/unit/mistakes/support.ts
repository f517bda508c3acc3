import { type Mistake, toMistake } from "@/shared/mistakes/mistake";
import {
  EMPTY_CROP,
  type MistakeAttempt,
  type MistakeCrop,
  type MistakeItem,
  mistakeItemSchema,
} from "@/shared/mistakes/records";

export const ADDED = "2027-01-01";

export function itemOf(id: string, fields: Partial<MistakeItem> = {}) {
  const createdAt = new Date(`${ADDED}T12:00`).toISOString();
  return { id, ...mistakeItemSchema.parse({ createdAt, ...fields }) };
}

export function cropOf(id: string, fields: Partial<MistakeCrop> = {}) {
  return { id, ...EMPTY_CROP, ...fields };
}

export function attemptOf(
  itemId: string,
  day: string,
  correct: boolean,
): MistakeAttempt & { id: string } {
  return {
    id: `${itemId}~${day}`,
    itemId,
    day,
    at: `${day}T10:00:00.000Z`,
    choice: null,
    correct,
  };
}

export function mistakeOf(
  id: string,
  item: Partial<MistakeItem> = {},
  crop: Partial<MistakeCrop> = {},
  outcomes: Record<string, boolean> = {},
): Mistake {
  const attempts = Object.entries(outcomes).map(([day, correct]) =>
    attemptOf(id, day, correct),
  );
  return toMistake(itemOf(id, item), cropOf(id, crop), attempts, null);
}
