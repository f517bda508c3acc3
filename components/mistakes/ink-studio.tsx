import { type ReactElement, useEffect, useRef } from "react";
import { PixelRatio, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { useStore } from "zustand";
import { InkPicture } from "@/components/notebook/ink-picture";
import { useTextFonts } from "@/hooks/notebook/use-text-fonts";
import { JPEG_QUALITY } from "@/lib/media/media";
import {
  inkCropSize,
  type InkSitting,
  inkStudio,
} from "@/lib/mistakes/ink-crop";

/** Time for the native views to be mounted after React's commit. */
const MOUNT_MS = 100;

/** Draws each crop of ink beside the screen and captures it. */
export function InkStudio(): ReactElement | null {
  const { sitting } = useStore(inkStudio);
  return sitting ? <Sitting key={sitting.id} {...sitting} /> : null;
}

function Sitting({ ink, box, finish }: InkSitting): ReactElement {
  const paper = useRef<View>(null);
  const familyOf = useTextFonts();
  const hasFonts = ink.textBoxes.every(({ font }) => familyOf(font));

  useEffect(() => {
    if (!hasFonts) return;
    const timer = setTimeout(() => {
      // iOS draws a view that is off screen only by `renderInContext`, and gives a path without a scheme.
      const capture = captureRef(paper, {
        format: "jpg",
        quality: JPEG_QUALITY,
        useRenderInContext: true,
      });
      finish(capture.then((path) => path.replace(/^\//, "file:///")));
    }, MOUNT_MS);
    return () => clearTimeout(timer);
  }, [hasFonts, finish]);

  return (
    <View
      ref={paper}
      aria-hidden
      collapsable={false}
      className="absolute right-full top-0 bg-paper"
    >
      <InkPicture
        {...ink}
        region={box}
        width={inkCropSize(box).width / PixelRatio.get()}
      />
    </View>
  );
}
