import { Image } from "expo-image";
import type { ReactElement } from "react";
import type { Placement } from "@/components/ui/place-at";

export interface CropImageProps {
  uri: string;
  label: string;
  style: Placement;
}

export function CropImage({ uri, label, style }: CropImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="none"
      contentFit="fill"
      accessibilityLabel={label}
      style={style}
    />
  );
}
