export const SHORTEST_BLOCK = 15;
export const LONGEST_BLOCK = 60;

/** Rounds to five minutes, and to no less than one block. */
export function tidyMinutes(minutes: number): number {
  return Math.max(SHORTEST_BLOCK, Math.round(minutes / 5) * 5);
}

/** The next block of a job, sized to leave no scrap of the room that is too short to use. */
export function fitBlock(job: number, room: number): number {
  const blocks = Math.max(1, Math.ceil(job / LONGEST_BLOCK));
  const block = Math.min(tidyMinutes(job / blocks), room);
  if (room - block >= SHORTEST_BLOCK) return block;
  return room <= LONGEST_BLOCK ? room : room - SHORTEST_BLOCK;
}
