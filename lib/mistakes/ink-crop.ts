import { createStore } from "zustand/vanilla";
import { CROP_SIDE, shrinkTo, type Size } from "@/lib/media/media";
import type { PageInk } from "@/lib/notebook/read-page";
import type { Box } from "@/shared/geometry/box";

const PIXELS_PER_UNIT = 2;

export function inkCropSize({ w, h }: Box): Size {
  return shrinkTo(CROP_SIDE, {
    width: w * PIXELS_PER_UNIT,
    height: h * PIXELS_PER_UNIT,
  });
}

export interface InkSitting {
  id: string;
  ink: PageInk;
  box: Box;
  /** Takes the address of the JPEG. */
  finish: (capture: Promise<string>) => void;
}

/** A phone has no canvas, so `InkStudio` draws the ink that waits here and captures it. */
export const inkStudio = createStore<{ sitting?: InkSitting }>(() => ({}));
