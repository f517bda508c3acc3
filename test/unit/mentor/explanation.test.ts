import { expect, test } from "vitest";
import { explanationFor, NO_ANSWER, type Turn } from "@/lib/mentor/turns";

function turn(
  id: string,
  intent: Turn["intent"],
  status: "done" | "failed" = "done",
): Turn {
  return {
    id,
    intent,
    text: "",
    attachment: null,
    answer: { ...NO_ANSWER, text: id, status },
  };
}

test.each([
  ["its own answer", [turn("hint", "hint")], "own"],
  [
    "the full solution",
    [turn("hint", "hint"), turn("full", "full_solution")],
    "full",
  ],
  ["never half a solution", [turn("full", "full_solution", "failed")], "own"],
  [
    "never a similar question's",
    [turn("similar", "similar"), turn("full", "full_solution")],
    "own",
  ],
  [
    "never a later question's",
    [turn("next", null), turn("full", "full_solution")],
    "own",
  ],
])("a mistake's note is %s", (_name, later, note) => {
  expect(explanationFor([turn("own", null), ...later], "own")).toBe(note);
});
