import type { ReactElement } from "react";
import type { CropImageProps } from "@/components/mistakes/crop-image";

/** On the web, expo-image measures itself and renders again for each picture, which slows a scrolling list. */
export function CropImage({ uri, label, style }: CropImageProps): ReactElement {
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      decoding="async"
      draggable={false}
      className="max-w-none"
      style={style}
    />
  );
}
