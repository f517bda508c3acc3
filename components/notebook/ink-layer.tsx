import { createContext, memo, type ReactElement, use } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";
import { InkLines, RegionSvg, sameItems } from "@/components/notebook/ink-svg";
import type { PageSession } from "@/lib/notebook/page-session";
import type { Box } from "@/shared/geometry/box";
import type { InkLayer as Batch } from "@/shared/notebook/ink";

/** Carries the ink past the rest of the screen, which a new stroke then leaves alone. */
export const InkContext = createContext<readonly Batch[]>([]);

interface PictureProps {
  session: PageSession;
  layers: readonly Batch[];
  region: Box;
  scale: number;
}

const Picture = memo(
  function Picture({
    session,
    layers,
    region,
    scale,
  }: PictureProps): ReactElement {
    const erasing = useStore(session.draft, (draft) =>
      draft?.type === "erase" ? draft.strokeIds : null,
    );
    return (
      <RegionSvg region={region} scale={scale}>
        {layers.map(({ id, strokes }) => (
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
    );
  },
  (before, after) =>
    before.scale === after.scale &&
    shallow(before.region, after.region) &&
    sameItems(before.layers, after.layers),
);

/** The newest batch has a picture of its own, so a new stroke does not redraw the page. */
export function InkLayer(rest: Omit<PictureProps, "layers">): ReactElement {
  const layers = use(InkContext);
  return (
    <>
      {layers.length > 1 && <Picture layers={layers.slice(0, -1)} {...rest} />}
      {layers.length > 0 && <Picture layers={layers.slice(-1)} {...rest} />}
    </>
  );
}
