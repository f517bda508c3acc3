import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";

/** Follows the screen's focus once the change is painted, so that what it starts holds up no tap. */
export function useIsInView(): boolean {
  return useDeferredValue(useIsFocused());
}
