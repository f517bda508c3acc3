import { Image } from "expo-image";
import { type ReactElement, type ReactNode, useState } from "react";
import { View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/icon";
import { useAttachmentUri } from "@/hooks/mentor/use-attachment";
import type { Attachment } from "@/lib/mentor/turns";
import type { Box } from "@/shared/geometry/box";
import { WHOLE } from "@/shared/mistakes/picture";

/** Lays a view over a part of its parent, given in fractions. */
export function placedAt({ x, y, w, h }: Box): ViewStyle {
  return {
    position: "absolute",
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * w}%`,
    height: `${100 * h}%`,
  };
}

interface PictureProps {
  attachment: Attachment | null;
  /** Shown until the attachment is stored. */
  localUri?: string;
  /** Left out, the picture is as tall as its width asks. */
  height?: number;
  /** Laid over the picture. */
  children?: ReactNode;
}

/** A photo, the question picked on it, or a PDF's first page. */
export function Picture({
  attachment,
  localUri,
  height,
  children,
}: PictureProps): ReactElement {
  const uri = useAttachmentUri(attachment) ?? localUri;
  const [imageAspect, setImageAspect] = useState(3 / 4);
  const { x, y, w, h } = attachment?.pick?.box ?? WHOLE;
  const aspectRatio = (imageAspect * w) / h;
  return (
    <View
      className="min-h-12 items-center justify-center overflow-hidden rounded-xl border border-border bg-surface"
      style={{ height }}
    >
      {uri ? (
        <View
          className="w-full overflow-hidden bg-paper"
          style={{ aspectRatio, maxWidth: height && height * aspectRatio }}
        >
          <View style={placedAt({ x: -x / w, y: -y / h, w: 1 / w, h: 1 / h })}>
            <Image
              source={{ uri }}
              recyclingKey={uri}
              accessibilityLabel=""
              contentFit="fill"
              style={{ flex: 1 }}
              onLoad={({ source }) =>
                setImageAspect(source.width / source.height)
              }
            />
          </View>
          {children}
        </View>
      ) : (
        <Icon
          name={attachment?.type === "image" ? "image" : "description"}
          color="muted"
        />
      )}
    </View>
  );
}
