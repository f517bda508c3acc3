import fc from "fast-check";

export const DEVICES = 3;
const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

const clockError = fc.constantFrom(
  0,
  40_000,
  3 * HOUR,
  -3 * HOUR,
  5 * YEAR,
  -5 * YEAR,
);

const target = {
  kind: fc.constantFrom(
    "mistakeItem",
    "mistakeItem",
    "mistakeCrop",
    "mockExam",
    "studyLog",
  ),
  /** Few ids, so that devices often meet on the same record. */
  id: fc.constantFrom("a", "a", "b"),
};

function step<const Type extends string, Rest extends object>(
  weight: number,
  type: Type,
  rest: { [Name in keyof Rest]: fc.Arbitrary<Rest[Name]> },
) {
  const arbitrary = fc
    .tuple(fc.nat(DEVICES - 1), fc.record(rest))
    .map(([device, values]) => ({ type, device, ...(values as Rest) }));
  return { weight, arbitrary };
}

const anyStep = fc.oneof(
  step(8, "edit", target),
  step(3, "delete", target),
  step(3, "add", { kind: target.kind }),
  step(3, "draw", {}),
  /** Moves one message of a sync under way, and starts a sync if there is none. */
  step(10, "deliver", {
    fate: fc.constantFrom("arrives", "arrives", "arrives", "is lost"),
  }),
  /** The server gets one of the device's earlier pushes once more. */
  step(2, "repeat", { which: fc.nat(20) }),
  step(3, "sync", {}),
  step(2, "connection", { isOnline: fc.boolean() }),
  step(2, "clock", { clockError }),
  /** The app is killed after this many more writes to storage. */
  step(2, "restart", { writes: fc.nat(2) }),
  step(2, "session", { isValid: fc.boolean() }),
  step(2, "disk", { isFull: fc.constantFrom(true, false, false) }),
);

export const anyHistory = fc.record({
  clockErrors: fc.array(clockError, { minLength: DEVICES, maxLength: DEVICES }),
  steps: fc.array(anyStep, { maxLength: 100, size: "max" }),
});

export type History =
  typeof anyHistory extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = History["steps"][number];
