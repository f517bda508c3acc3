import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";

/** The navigator only lays one tab over the others, where they would be painted and take the keyboard's focus. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused();
  // A tab that starts hidden is drawn in slices, between which taps are answered.
  const isDrawn = useDeferredValue(true, !isHidden);
  // Changing it restyles the whole tab, which can wait for a frame.
  const isInert = useDeferredValue(isHidden);
  return (
    <div
      inert={isInert}
      className="absolute inset-0 flex flex-col [contain:strict]"
      style={isHidden ? { clip: "rect(0 0 0 0)" } : undefined}
    >
      {isDrawn && children}
    </div>
  );
}
