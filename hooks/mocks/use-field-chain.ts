import { useEffect, useMemo, useRef } from "react";
import { Keyboard, type TextInput } from "react-native";
import { COUNT_NAMES } from "@/shared/mocks/draft";

/** The form's fields in typing order, each named `<row id>/<count name>`. */
export interface FieldChain {
  register(name: string, input: TextInput | null): void;
  focusAfter(name: string): void;
}

export function useFieldChain(rowIds: string[]): FieldChain {
  const inputs = useRef(new Map<string, TextInput | null>());
  const order = useRef<string[]>([]);
  useEffect(() => {
    order.current = rowIds.flatMap((id) =>
      COUNT_NAMES.map((count) => `${id}/${count}`),
    );
  });
  return useMemo(
    () => ({
      register: (name, input) => void inputs.current.set(name, input),
      focusAfter(name) {
        // Blanks fill themselves in, so the cursor passes them by.
        const next = order.current
          .slice(order.current.indexOf(name) + 1)
          .find((later) => !later.endsWith("/blank"));
        if (next) inputs.current.get(next)?.focus();
        else Keyboard.dismiss();
      },
    }),
    [],
  );
}
