import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
  PointerType,
} from "react-native-gesture-handler";
import type { PointerKind, PointerTracker } from "@/shared/notebook/pointers";

export interface PointerSurfaceProps {
  tracker: PointerTracker;
  label: string;
  children: ReactNode;
}

const kinds: Partial<Record<PointerType, PointerKind>> = {
  [PointerType.STYLUS]: "stylus",
  [PointerType.MOUSE]: "mouse",
};

/** Fills its parent and reports every contact to the tracker. Its children get no touches. */
export function PointerSurface({
  tracker,
  label,
  children,
}: PointerSurfaceProps): ReactElement {
  const gesture = useMemo(() => {
    const report =
      (phase: "down" | "move" | "up" | "cancel") =>
      ({ changedTouches, pointerType }: GestureTouchEvent): void => {
        const kind = kinds[pointerType] ?? "finger";
        for (const { id, x, y } of changedTouches)
          tracker[phase]({ id, kind, at: { x, y }, time: Date.now() });
      };
    return Gesture.Pan()
      .withTestId("pointer-surface")
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(report("down"))
      .onTouchesMove(report("move"))
      .onTouchesUp(report("up"))
      .onTouchesCancelled(report("cancel"));
  }, [tracker]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          role="group"
          aria-label={label}
          collapsable={false}
          style={{ flex: 1, pointerEvents: "box-only" }}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
