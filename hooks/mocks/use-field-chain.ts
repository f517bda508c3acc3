import { useEffect, useMemo, useRef } from "react";
import { Keyboard, type TextInput } from "react-native";
import { COUNT_NAMES } from "@/shared/mocks/draft";

/** An Enter or a Tab this soon after the last digit was meant for the field that the cursor has just left. */
const HABIT_MS = 800;

/** The form's fields in typing order, each named `<row id>/<count name>`. */
export interface FieldChain {
  register(name: string, input: TextInput | null): void;
  /** The cursor moves on by itself once the field is full. */
  typedIn(name: string, isFull: boolean): void;
  /** True, once, for a key that asks for the move that was just made. */
  hasJustMoved(): boolean;
  focusAfter(name: string): void;
}

export function useFieldChain(rowIds: string[]): FieldChain {
  const inputs = useRef(new Map<string, TextInput | null>());
  const order = useRef<string[]>([]);
  const movedAt = useRef(-Infinity);
  useEffect(() => {
    order.current = rowIds.flatMap((id) =>
      COUNT_NAMES.map((count) => `${id}/${count}`),
    );
  });
  return useMemo(() => {
    function focusAfter(name: string): void {
      // Blanks fill themselves in, so the cursor passes them by.
      const next = order.current
        .slice(order.current.indexOf(name) + 1)
        .find((later) => !later.endsWith("/blank"));
      if (next) inputs.current.get(next)?.focus();
      else Keyboard.dismiss();
    }
    return {
      register: (name, input) => void inputs.current.set(name, input),
      focusAfter,
      typedIn(name, isFull) {
        movedAt.current = isFull ? performance.now() : -Infinity;
        if (isFull) focusAfter(name);
      },
      hasJustMoved() {
        const sinceMove = performance.now() - movedAt.current;
        movedAt.current = -Infinity;
        return sinceMove < HABIT_MS;
      },
    };
  }, []);
}
