import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import {
  formulaRoutes,
  MAX_FORMULAS_PER_CALL,
  MAX_TEX_LENGTH,
} from "@/shared/formulas/routes";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);
const student = await server.student();
const tex = String.raw;

async function typeset(text: string, display = false) {
  const body = { formulas: [{ tex: text, display }] };
  const { drawings } = await student.call(formulaRoutes.typeset, { body });
  return drawings[0];
}

async function widthOf(text: string) {
  return (await typeset(text))!.reduce((sum, piece) => sum + piece.width, 0);
}

test.each([
  tex`x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}`,
  tex`\text{ışığın hızı, İÖÇŞĞÜ, 5₺} + \textbf{ğş} V_{çözelti}`,
  tex`\begin{cases}1&x>0\\2&x<0\end{cases}`,
  tex`\begin{align*}a&=1\\b&=2\end{align*}`,
  tex`\begin{equation}a=1\tag{1}\end{equation}`,
  tex`\begin{array}{|c|c|}\hline 1&2\\\hline\end{array}`,
  tex`[a,b]=1\\b=2`,
  tex`\boxed{\cancel{2}\overline{AB}} \color{red}{30\degree} \in \mathbb{R}`,
  tex`\ce{2H2 + O2 -> 2H2O}`,
])("a student without Premium gets %s as outlines alone", async (text) => {
  const drawing = await typeset(text, true);
  expect(drawing!.map(({ path }) => path).join("")).toMatch(
    /^[Mmlhvcsqtz\d -]{200,}$/,
  );
});

test("a fraction has ink above and below a bar as wide as itself", async () => {
  const { width, ascent, depth, path } = (await typeset(
    tex`\frac{3}{4}`,
    true,
  ))![0]!;
  const height = ascent + depth;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 ${-ascent} ${width} ${height}"><path d="${path}"/></svg>`;
  const ink = await sharp(Buffer.from(svg))
    .extractChannel("alpha")
    .raw()
    .toBuffer();
  const rows = Array.from({ length: height }, (_, y) => {
    const inked = ink
      .subarray(y * width, (y + 1) * width)
      .filter((alpha) => alpha > 127).length;
    return inked === 0 ? " " : inked > 0.7 * width ? "=" : "x";
  });
  expect(rows.join("")).toMatch(/^ *x+ +=+ +x+ *$/);
});

test("a long formula can wrap, and a short one cannot", async () => {
  expect(await typeset("a+b=c")).toHaveLength(1);
  expect(await typeset("a+b+c+d+e+f=g")).toHaveLength(2);
});

test("a Turkish percentage and decimal comma come out as written", async () => {
  expect(await widthOf("x=%20")).toBe(await widthOf(tex`x=\%20`));
  expect(await widthOf("3,5")).toBe(await widthOf("3{,}5"));
});

test.each([
  tex`\frac{1}{`,
  tex`\unknown`,
  tex`\def\a{\a\a}\a`,
  tex`\DeclareMathOperator{\sin}{cos}`,
  tex`\href{https://example.com}{x}`,
  tex`\require{html}`,
  tex`\rule{9999em}{9999em}`,
  tex`\begin{array}{*{99999999}{c}}1\end{array}`,
  tex`\begin{alignat}{99999999}1\end{alignat}`,
  `${"{".repeat(17)}x${"}".repeat(17)}`,
])("%s has no drawing, and harms no later formula", async (text) => {
  const before = await typeset(tex`\sin x`);
  expect(await typeset(text)).toBeNull();
  expect(await typeset(tex`\sin x`)).toEqual(before);
});

test("too long a formula, too many, and a stranger's are refused", async () => {
  const formulas = Array(MAX_FORMULAS_PER_CALL + 1).fill({
    tex: "x",
    display: false,
  });
  const refused = { code: "invalid_input" };
  await expect(typeset("x".repeat(MAX_TEX_LENGTH + 1))).rejects.toMatchObject(
    refused,
  );
  await expect(
    student.call(formulaRoutes.typeset, { body: { formulas } }),
  ).rejects.toMatchObject(refused);
  await expect(
    server.anyone.call(formulaRoutes.typeset, { body: { formulas: [] } }),
  ).rejects.toMatchObject({ code: "unauthorized" });
});
