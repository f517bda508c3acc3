import type { ReactElement } from "react";
import { CropImage } from "@/components/mistakes/crop-image";
import { placeAt, type Placement } from "@/components/ui/place-at";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { onPaper } from "@/constants/notebook";
import { useFileUri } from "@/hooks/sync/use-file-uri";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Box, Point } from "@/shared/geometry/box";
import { boxInFrame, coversOn, isCut, WHOLE } from "@/shared/mistakes/picture";
import type { Area, Picture } from "@/shared/mistakes/records";

interface CropPictureProps {
  picture: Picture;
  covers: readonly Area[];
  pin?: Point | null;
  outlineCovers?: boolean;
}

/** One picture on opaque paper, as wide as its parent. Until it is cut, it is a window on its sheet. */
export function CropPicture({
  picture,
  covers,
  pin,
  outlineCovers,
}: CropPictureProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const { uri, failed } = useFileUri(picture.fileId);
  const place = (box: Box): Placement => placeAt(boxInFrame(picture.box, box));
  return (
    <View
      className="w-full overflow-hidden bg-paper"
      style={{ aspectRatio: picture.aspect }}
    >
      {uri !== undefined && (
        <CropImage
          uri={uri}
          label={t("picture.label")}
          style={isCut(picture) ? placeAt(WHOLE) : place(WHOLE)}
        />
      )}
      {failed && (
        <Text
          variant="caption"
          className="p-3 text-center"
          style={{ color: onPaper.muted }}
        >
          {t("picture.missing")}
        </Text>
      )}
      {coversOn(picture, covers).map(({ box }, index) => (
        <View
          key={index}
          className={
            outlineCovers
              ? "border border-dashed border-brand bg-paper"
              : "bg-paper"
          }
          style={place(box)}
        />
      ))}
      {pin && (
        <View style={place({ ...pin, w: 0, h: 0 })}>
          <View className="-ml-2 -mt-2 h-4 w-4 rounded-full border-2 border-red bg-red/20" />
        </View>
      )}
    </View>
  );
}
