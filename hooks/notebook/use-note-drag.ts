import { useEffect } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/shared/geometry/box";
import type { Camera, Viewport } from "@/shared/notebook/camera";
import type { Size } from "@/shared/notebook/page-space";
import { PAGE_WIDTH } from "@/shared/notebook/records";

/** Along one axis: a note may lie anywhere on the page or beside it on screen, but never out of reach. */
function withinReach(
  at: number,
  size: number,
  pageStart: number,
  pageSize: number,
  screenSize: number,
): number {
  "worklet";
  const last = Math.max(screenSize, pageStart + pageSize) - size;
  return Math.max(Math.min(0, pageStart), Math.min(last, at));
}

function placeOnScreen(
  at: Point,
  size: Size,
  { x, y, scale }: Camera,
  viewport: Viewport,
): Point {
  "worklet";
  return {
    x: withinReach(
      x + at.x * scale,
      size.width,
      x,
      PAGE_WIDTH * scale,
      viewport.width,
    ),
    y: withinReach(
      y + at.y * scale,
      size.height,
      y,
      viewport.pageHeight * scale,
      viewport.height,
    ),
  };
}

interface NoteDrag {
  gesture: PanGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  onLayout: (event: LayoutChangeEvent) => void;
  /** A browser follows a mouse's drag with a click. */
  wasDragged: SharedValue<boolean>;
}

/** Keeps a note at its place on the page, at the same size whatever the zoom, and lets it be dragged. */
export function useNoteDrag(
  { x, y }: Point,
  camera: SharedValue<Camera>,
  viewport: Viewport,
  onDrop: (at: Point) => void,
): NoteDrag {
  const at = useSharedValue({ x, y });
  const size = useSharedValue({ width: 0, height: 0 });
  const grip = useSharedValue({ x: 0, y: 0 });
  const wasDragged = useSharedValue(false);
  useEffect(() => at.set({ x, y }), [at, x, y]);

  const toPage = (onScreen: Point): Point => {
    "worklet";
    const view = camera.get();
    return {
      x: (onScreen.x - view.x) / view.scale,
      y: (onScreen.y - view.y) / view.scale,
    };
  };

  const gesture = Gesture.Pan()
    .minDistance(6)
    .onBegin(({ absoluteX, absoluteY }) => {
      const corner = placeOnScreen(
        at.get(),
        size.get(),
        camera.get(),
        viewport,
      );
      grip.set({ x: absoluteX - corner.x, y: absoluteY - corner.y });
      wasDragged.set(false);
    })
    .onStart(() => wasDragged.set(true))
    .onUpdate(({ absoluteX, absoluteY }) =>
      at.set(
        toPage({ x: absoluteX - grip.get().x, y: absoluteY - grip.get().y }),
      ),
    )
    .onEnd(() =>
      scheduleOnRN(
        onDrop,
        toPage(placeOnScreen(at.get(), size.get(), camera.get(), viewport)),
      ),
    );

  const style = useAnimatedStyle<ViewStyle>(() => {
    const corner = placeOnScreen(at.get(), size.get(), camera.get(), viewport);
    return { transform: [{ translateX: corner.x }, { translateY: corner.y }] };
  });

  return {
    gesture,
    style,
    wasDragged,
    onLayout: ({ nativeEvent: { layout } }) =>
      size.set({ width: layout.width, height: layout.height }),
  };
}
