import { api } from "@/lib/api/client";
import { cutImage } from "@/lib/media/cut-image";
import {
  checkPdf,
  formatOf,
  HEAD_BYTES,
  photoFailure,
} from "@/lib/media/file-format";
import {
  type MediaSource,
  PHOTO_SIDE,
  type PickedImage,
  type PickedMedia,
} from "@/lib/media/media";
import { AppError, hasCode } from "@/shared/api/error";
import { fileRoutes } from "@/shared/files/routes";
import { WHOLE } from "@/shared/mistakes/picture";

const CONVERSION_TIMEOUT_MS = 90_000;

export async function pickMedia(
  source: MediaSource,
  onChosen: () => void,
): Promise<PickedMedia | null> {
  const file = await chooseFile(source);
  if (!file) return null;
  onChosen();
  const head = await file.slice(0, HEAD_BYTES).arrayBuffer();
  const format = formatOf(new Uint8Array(head));
  if (source === "pdf" || format === "pdf") {
    checkPdf(format, file.size);
    const uri = URL.createObjectURL(file);
    const { name, size } = file;
    return { kind: "pdf", type: "application/pdf", uri, name, size };
  }
  try {
    return await shrink(file);
  } catch (error) {
    if (error instanceof AppError) throw error;
    if (format !== "heic") throw photoFailure(format, error);
    return shrink(await convertOnServer(file));
  }
}

/** expo-image-picker refuses a file whose type the system does not know, such as HEIC on Windows. */
function chooseFile(source: MediaSource): Promise<File | undefined> {
  const input = document.createElement("input");
  input.type = "file";
  input.hidden = true;
  input.accept = source === "pdf" ? "application/pdf" : "image/*";
  if (source === "gallery") input.accept += ",.heic,.heif";
  if (source === "camera") input.setAttribute("capture", "environment");
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

async function shrink(photo: Blob): Promise<PickedImage> {
  const uri = URL.createObjectURL(photo);
  try {
    return await cutImage({ uri }, WHOLE, PHOTO_SIDE);
  } finally {
    URL.revokeObjectURL(uri);
  }
}

/** Only Safari decodes HEIC. The server stores every photo as a JPEG. */
async function convertOnServer(photo: File): Promise<Blob> {
  const form = new FormData();
  form.append("file", photo);
  const timeoutMs = CONVERSION_TIMEOUT_MS;
  try {
    const { id } = await api.call(fileRoutes.upload, {}, { form, timeoutMs });
    const stored = await api.open(
      fileRoutes.download,
      { params: { id } },
      { timeoutMs },
    );
    return await stored.blob();
  } catch (cause) {
    if (!hasCode(cause, "offline", "timeout")) throw cause;
    throw new AppError(0, "heic_offline", "HEIC needs a connection here.", {
      cause,
    });
  }
}
