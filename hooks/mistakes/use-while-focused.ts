import { useState } from "react";
import { useIsInView } from "@/hooks/ui/use-is-in-view";

/** The value, held still while another screen covers this one. */
export function useWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsInView();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
