/** The Sorudaş mark on a 100 × 100 grid: a speech bubble holding a question mark whose dot is a tick. */
export const mark = {
  bubble: "M50 18a32 32 0 1 1 0 64H24a6 6 0 0 1-6-6V50a32 32 0 0 1 32-32z",
  question:
    "M40 41a10 10 0 1 1 15.5 8.3c-3.3 2.2-5.5 3.4-5.5 6.7M42.5 66.5l5.5 5.5 10-9.5",
  strokeWidth: 6,
};
