import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** The value, held still while another screen covers this one. */
export function useWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
