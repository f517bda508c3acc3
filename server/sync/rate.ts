/** A heavy year goes up, or comes down, in a few hundred calls. */
export const syncRate = { max: 5000, minutes: 10 };
