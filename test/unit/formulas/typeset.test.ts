import fc from "fast-check";
import { expect, test } from "vitest";
import typeset from "@/server/formulas/typeset";

const fragments =
  String.raw`x 3,5 % ₺ ğ { } ^ _ & \\ \ = \frac \sqrt[ ] \left( \right) \text{ \ce{ \cancel \boxed \overline \underbrace \vec \sum \! \tag{1} \hline \hspace{-9em} \rule{0em}{0em} \begin{cases} \end{cases} \begin{array}{c|c} \end{array}`.split(
    " ",
  );

test("any run of TeX gives a drawing of whole numbers, or none", async () => {
  let drawn = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 6 }),
      fc.boolean(),
      async (parts, display) => {
        for (const { path, ...size } of (await typeset({
          tex: parts.join(" "),
          display,
        })) ?? []) {
          drawn += 1;
          expect(Object.values(size).every(Number.isInteger)).toBe(true);
          expect(path).toMatch(/^[mlhvcsqtz\d -]*$/i);
        }
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
  expect(drawn).toBeGreaterThan(50);
});
