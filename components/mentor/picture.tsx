import { Image } from "expo-image";
import { type ReactElement, type ReactNode, useState } from "react";
import { Icon } from "@/components/ui/icon";
import { placeAt } from "@/components/ui/place-at";
import { View } from "@/components/ui/view";
import { usePageUri } from "@/hooks/mentor/use-attachment";
import type { Attachment } from "@/lib/mentor/turns";
import { type Box, padBox } from "@/shared/geometry/box";
import { WHOLE } from "@/shared/mistakes/picture";

/** The finder's boxes touch the print. */
export const withMargin = (box: Box): Box => padBox(box, 0.01);

interface PictureProps {
  attachment: Attachment | null;
  /** Given, this page is shown whole. */
  page?: number;
  /** Shown until the attachment is stored. */
  localUri?: string;
  maxHeight?: number;
  /** Laid over the picture. */
  children?: ReactNode;
}

/** The question picked on an attachment, or else its first page. */
export function Picture({
  attachment,
  page,
  localUri,
  maxHeight,
  children,
}: PictureProps): ReactElement {
  const pick = page ? null : attachment?.pick;
  const uri = usePageUri(attachment, page ?? pick?.page ?? 1) ?? localUri;
  const [imageAspect, setImageAspect] = useState(Math.SQRT1_2);
  const { x, y, w, h } = pick ? withMargin(pick.box) : WHOLE;
  const aspectRatio = (imageAspect * w) / h;
  return (
    <View
      className="w-full"
      style={{ maxWidth: maxHeight && maxHeight * aspectRatio }}
    >
      <View
        className="w-full items-center justify-center overflow-hidden rounded-lg border border-border bg-surface"
        style={{ aspectRatio }}
      >
        {uri ? (
          <View
            className="bg-paper"
            style={placeAt({ x: -x / w, y: -y / h, w: 1 / w, h: 1 / h })}
          >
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
        ) : (
          <Icon
            name={attachment?.type === "image" ? "image" : "description"}
            color="muted"
          />
        )}
        {children}
      </View>
    </View>
  );
}
