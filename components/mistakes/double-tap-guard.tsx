import { type ReactElement, useEffect, useState } from "react";
import { View, type ViewProps } from "@/components/ui/view";

const DOUBLE_TAP_MS = 300;

/** Holds buttons that appear where the student has just tapped, and lets a double tap miss them. */
export function DoubleTapGuard(props: ViewProps): ReactElement {
  const [takesTaps, setTakesTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setTakesTaps(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View {...props} style={{ pointerEvents: takesTaps ? "auto" : "none" }} />
  );
}
