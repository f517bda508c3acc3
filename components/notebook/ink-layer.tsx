import type { ReactElement } from "react";
import { useStore } from "zustand";
import { InkLines, RegionSvg } from "@/components/notebook/ink-svg";
import type { PageSession } from "@/lib/notebook/page-session";
import type { Box } from "@/shared/geometry/box";
import type { InkLayer as Batch } from "@/shared/notebook/ink";

interface InkLayerProps {
  session: PageSession;
  layers: readonly Batch[];
  region: Box;
  scale: number;
}

/** The newest batch has a picture of its own, so a new stroke does not redraw the page. */
export function InkLayer({
  session,
  layers,
  region,
  scale,
}: InkLayerProps): ReactElement[] {
  const erasing = useStore(session.draft, (draft) =>
    draft?.type === "erase" ? draft.strokeIds : null,
  );
  const pictures = [layers.slice(0, -1), layers.slice(-1)].filter(
    (batches) => batches.length > 0,
  );

  return pictures.map((batches, index) => (
    <RegionSvg key={index} region={region} scale={scale}>
      {batches.map(({ id, strokes }) => (
        <InkLines
          key={id}
          lines={
            erasing
              ? strokes.filter((stroke) => !erasing.has(stroke.id))
              : strokes
          }
        />
      ))}
    </RegionSvg>
  ));
}
