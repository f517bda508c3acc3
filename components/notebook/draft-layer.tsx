import { memo, type ReactElement } from "react";
import { type StoreApi, useStore } from "zustand";
import { InkLines, RegionSvg } from "@/components/notebook/ink-svg";
import { Circle, Path, Rect } from "@/components/ui/svg";
import { onPaper } from "@/constants/notebook";
import { type Box, padBox } from "@/shared/geometry/box";
import { boxAround } from "@/shared/notebook/geometry";
import { linePath } from "@/shared/notebook/ink-path";
import type { Draft } from "@/shared/notebook/tools/tool";

const ROOM_FOR_WIDTH = 8;
const REGION_STEP = 125;

/** Grows in steps, since a picture that changes size must be laid out again. */
function regionAround(bounds: Box): Box {
  const { x, y, w, h } = padBox(bounds, ROOM_FOR_WIDTH);
  const down = (at: number): number =>
    Math.floor(at / REGION_STEP) * REGION_STEP;
  return boxAround([
    { x: down(x), y: down(y) },
    { x: down(x + w) + REGION_STEP, y: down(y + h) + REGION_STEP },
  ]);
}

function pictureOf(
  draft: Draft,
  scale: number,
): { bounds: Box; shape: ReactElement } | null {
  const outline = {
    stroke: onPaper.brand,
    strokeWidth: 1.5 / scale,
    fill: onPaper.brand,
    fillOpacity: 0.08,
  };
  switch (draft.type) {
    case "line":
      return {
        bounds: boxAround(draft.line.points),
        shape: <InkLines lines={[draft.line]} />,
      };
    case "erase":
      return {
        bounds: padBox(boxAround([draft.at]), draft.radius),
        shape: (
          <Circle
            cx={draft.at.x}
            cy={draft.at.y}
            r={draft.radius}
            {...outline}
          />
        ),
      };
    case "loop":
      return {
        bounds: boxAround(draft.points),
        shape: (
          <Path
            d={linePath(draft.points)}
            strokeDasharray={[5 / scale, 4 / scale]}
            {...outline}
          />
        ),
      };
    case "box":
      return {
        bounds: draft.box,
        shape: (
          <Rect
            x={draft.box.x}
            y={draft.box.y}
            width={draft.box.w}
            height={draft.box.h}
            rx={6 / scale}
            {...outline}
          />
        ),
      };
    case "moveText":
      return null;
  }
}

/** What the tool is doing now. It is all that is drawn again as the pen moves. */
export const DraftLayer = memo(function DraftLayer({
  drafts,
  scale,
}: {
  drafts: StoreApi<Draft | null>;
  scale: number;
}): ReactElement | null {
  const draft = useStore(drafts);
  const picture = draft && pictureOf(draft, scale);
  return (
    picture && (
      <RegionSvg region={regionAround(picture.bounds)} scale={scale}>
        {picture.shape}
      </RegionSvg>
    )
  );
});
