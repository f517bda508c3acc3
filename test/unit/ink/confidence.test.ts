import { expect, test } from "vitest";
import { wordsIn } from "@/server/ink/reading";

test.each([
  [0.9, "kedi"],
  [0.2, null],
])(
  "letters that share a token with the opening quote, at probability %d, give %s",
  (probability, words) => {
    const tokens = [
      { text: '{"text":', probability: 0.1 },
      { text: '"kedi', probability },
      { text: '","kind":"', probability: 0.1 },
      { text: "words", probability: 0.9 },
      { text: '"}', probability: 0.1 },
    ];
    expect(
      wordsIn({ text: tokens.map(({ text }) => text).join(""), tokens }),
    ).toBe(words);
  },
);
