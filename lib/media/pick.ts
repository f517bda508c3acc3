import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { cutImage } from "@/lib/media/cut-image";
import { checkPdf } from "@/lib/media/file-format";
import {
  type MediaSource,
  PHOTO_SIDE,
  type PickedMedia,
  type PickedPdf,
} from "@/lib/media/media";
import { readFormat } from "@/lib/media/read-format";
import { AppError } from "@/shared/api/error";
import { WHOLE } from "@/shared/mistakes/picture";

/** Quality 1 hands over the original, so a photo is compressed only once. */
const photoOptions = { mediaTypes: "images", quality: 1 } as const;

/** Null when the student backs out. `onChosen` is called when the slow part begins. */
export async function pickMedia(
  source: MediaSource,
  onChosen: () => void,
): Promise<PickedMedia | null> {
  if (source === "pdf") return pickPdf();
  // The system's photo picker needs no permission.
  const { assets } = await (source === "camera"
    ? takePhoto()
    : ImagePicker.launchImageLibraryAsync(photoOptions));
  const photo = assets?.[0];
  if (!photo) return null;
  onChosen();
  return cutImage(photo, WHOLE, PHOTO_SIDE);
}

async function takePhoto(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted)
    throw new AppError(0, "camera_refused", "Camera access was refused.");
  return ImagePicker.launchCameraAsync(photoOptions);
}

async function pickPdf(): Promise<PickedPdf | null> {
  const type = "application/pdf";
  const document = (await getDocumentAsync({ type })).assets?.[0];
  if (!document) return null;
  const { uri, name } = document;
  const { size } = new File(uri);
  checkPdf(readFormat(uri), size);
  return { kind: "pdf", type, uri, name, size };
}
