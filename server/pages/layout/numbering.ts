import { best, total } from "@/server/pages/numbers";

export interface ReadNumber {
  value: number | null;
  /** Whether it was read with confidence. */
  isClear: boolean;
}

/** How many places away a question still has a say in another's number. */
const REACH = 3;

/**
 * Each question's neighbours count on to it, and vote. That fills in a number that could not
 * be read and mends a doubtful one, while a clear one stands: compilations skip and restart.
 */
export function mendNumbers(numbers: ReadNumber[]): (number | null)[] {
  return numbers.map((own, at) => {
    const votes = numbers.flatMap(({ value, isClear }, other) => {
      const distance = Math.abs(other - at);
      if (value === null || distance > REACH || value + at - other < 1)
        return [];
      return [
        {
          value: value + at - other,
          side: Math.sign(other - at),
          weight: (isClear ? 2 : 1) - 0.1 * distance,
        },
      ];
    });
    const backers = (value: number): typeof votes =>
      votes.filter((vote) => vote.value === value);
    const elected =
      best(votes, ({ value }) =>
        total(backers(value).map(({ weight }) => weight)),
      )?.value ?? null;
    if (elected === null || own.value === null || !own.isClear) return elected;
    const isSurrounded =
      new Set(backers(elected).map(({ side }) => side)).size > 1;
    const isOutvoted =
      backers(own.value).length === 1 &&
      backers(elected).length >= REACH &&
      Math.abs(own.value - elected) > 2;
    return isSurrounded || isOutvoted ? elected : own.value;
  });
}
