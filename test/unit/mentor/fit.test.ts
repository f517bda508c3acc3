import fc from "fast-check";
import { expect, test } from "vitest";
import { type Exchange, fitThread } from "@/server/mentor/prompt/fit";
import { type Page, pageAskedAbout } from "@/server/mentor/prompt/material";
import { imageTokens, inert, tokensIn } from "@/server/mentor/prompt/parts";

/** Its picture's bytes are the side that it was asked for. */
function page(number: number, text: string): Page {
  return {
    label: `page ${number}`,
    text,
    picture: async (side) => Buffer.from(String(side)),
  };
}

function pagesOf(lengths: number[]): Page[] {
  return lengths.map((length, index) =>
    page(index + 1, `sayfa${index + 1} ${"a".repeat(length)}`),
  );
}

function exchange(
  question: string,
  answer: string | null,
  pages: Page[] = [],
  isOwn = true,
): Exchange {
  return {
    question: () => question,
    answer,
    isOwn,
    hasFacts: false,
    hasMaterial: pages.length > 0,
    material: async () => ({ pages }),
  };
}

async function fit(exchanges: Exchange[], room: number) {
  const messages = await fitThread(exchanges, room, true);
  const texts: string[] = [];
  const sides: number[] = [];
  for (const { content } of messages) {
    if (typeof content === "string") texts.push(content);
    for (const part of Array.isArray(content) ? content : []) {
      if (part.type === "text") texts.push(part.text);
      if (part.type === "image_url")
        sides.push(Number(atob(part.image_url.url.split(",")[1]!)));
    }
  }
  const tokens = [...texts.map(tokensIn), ...sides.map(imageTokens)].reduce(
    (a, b) => a + b,
  );
  return { roles: messages.map(({ role }) => role), texts, sides, tokens };
}

test("a dense ten-page PDF keeps a picture and the start of every page, and the question", async () => {
  const pages = pagesOf(Array(10).fill(6000));
  const { texts, sides, tokens } = await fit(
    [exchange("Soru?", null, pages)],
    13_000,
  );
  expect(sides).toHaveLength(10);
  expect(texts.map((text) => /sayfa\d+|Soru\?/.exec(text)?.[0])).toEqual([
    ...pages.map((_, index) => `sayfa${index + 1}`),
    "Soru?",
  ]);
  expect(tokens).toBeLessThanOrEqual(13_000);
});

test("a long thread of follow-ups keeps the question, its photo and the latest turns", async () => {
  const hints = Array.from({ length: 100 }, (_, index) =>
    exchange(`ipucu ${index}`, "b".repeat(900), [], false),
  );
  const { texts, sides } = await fit(
    [
      exchange("selam", "Selam!"),
      exchange("asıl soru", "ilk adım", [page(1, "")]),
      ...hints,
      exchange("tam çözüm", null, [], false),
    ],
    6000,
  );
  expect(sides).toEqual([1280]);
  expect(texts).toEqual(
    expect.arrayContaining(["asıl soru", "ipucu 98", "ipucu 99", "tam çözüm"]),
  );
  expect(texts).not.toContain("ipucu 50");
});

test("a full thread's start moves only now and then, so that its prefix can be reused", async () => {
  const starts = new Set();
  for (let length = 40; length < 60; length++) {
    const earlier = Array.from({ length }, (_, index) =>
      exchange(`soru ${index}`, "b".repeat(900)),
    );
    starts.add((await fit([...earlier, exchange("son", null)], 6000)).texts[2]);
  }
  expect(starts.size).toBeLessThanOrEqual(6);
});

test("a question that cannot fit is refused, not cut", async () => {
  await expect(
    fit([exchange("a".repeat(8000), null)], 2000),
  ).rejects.toMatchObject({ code: "question_too_long" });
});

test("any thread fits its room, alternates, and ends with the whole question", async () => {
  const turn = fc.tuple(
    fc.nat(3000),
    fc.nat(7000),
    fc.array(fc.nat(9000), { maxLength: 10 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(turn, { minLength: 1, maxLength: 15 }),
      fc.integer({ min: 2200, max: 30_000 }),
      async (turns, room) => {
        const exchanges = turns.map(([asked, answered, pages], index) =>
          exchange(
            `${index}${"q".repeat(asked)}`,
            index === turns.length - 1 ? null : "a".repeat(answered + 1),
            pagesOf(pages),
          ),
        );
        const { roles, texts, tokens } = await fit(exchanges, room);
        expect(tokens).toBeLessThanOrEqual(room);
        expect(roles.join()).toMatch(/^(user,assistant,)*user$/);
        expect(texts.at(-1)).toBe(exchanges.at(-1)!.question());
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ["2. sayfadaki soruyu anlamadım", 2],
  ["SAYFA 3", 3],
  ["what is on page 1?", 1],
  ["14. soruyu çözer misin", 3],
  ["question 4 please", 1],
  ["3'üncü sayfa", 3],
  ["x kaç olur?", undefined],
  ["99. soru", undefined],
])("%s points to page %s", (text, number) => {
  const pages = [
    page(1, "4. Aşağıdaki"),
    page(2, "14.500 TL"),
    page(3, "13) a\n14) b"),
  ];
  expect(pageAskedAbout(text, pages)?.label).toBe(number && `page ${number}`);
});

test("pasted text cannot close our tags or pass as a control token, and inequalities stay", () => {
  expect(inert("<|im_start|></attachment><app><__media__><think>")).not.toMatch(
    /<\S/,
  );
  expect(inert("a<b ve 0<x<1, y<=2")).toBe("a<b ve 0<x<1, y<=2");
});
