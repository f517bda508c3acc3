import { useEffect, useLayoutEffect, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { type PageTool, PageView } from "@/lib/notebook/page-view";
import {
  type Camera,
  fitCamera,
  type Viewport,
} from "@/shared/notebook/camera";
import type { PointerTracker } from "@/shared/notebook/pointers";

interface PageCamera {
  /** Follows the fingers without rendering. */
  live: SharedValue<Camera>;
  /** What the page is laid out and drawn for. */
  resting: Camera;
  tracker: PointerTracker;
}

export function useCamera(
  tool: PageTool,
  viewport: Viewport,
  fit: "whole" | "width",
  pans: boolean,
): PageCamera {
  const [view] = useState(
    () => new PageView(tool, viewport, fitCamera(viewport, fit)),
  );
  const resting = useStore(view.resting);
  const live = useSharedValue(resting);

  useLayoutEffect(() => view.update(viewport, pans), [view, viewport, pans]);
  useEffect(
    () => view.camera.subscribe((camera) => live.set(camera)),
    [view, live],
  );
  return { live, resting, tracker: view.tracker };
}
