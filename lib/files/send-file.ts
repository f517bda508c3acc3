import { File, Paths, UploadType } from "expo-file-system";
import type { UploadRequest } from "@/lib/files/types";
import { newId } from "@/lib/ids";

/** A multipart upload that streams from disk and reports progress, which `fetch` does not. */
export async function sendFile({
  url,
  headers,
  id,
  source,
  onProgress,
  signal,
}: UploadRequest): Promise<{ status: number; body: string }> {
  const isInMemory = "bytes" in source;
  const file = isInMemory
    ? new File(Paths.cache, newId())
    : new File(source.uri);
  try {
    if (isInMemory) file.write(source.bytes);
    return await file.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: source.type,
      parameters: { id },
      headers,
      // A background session waits silently for a connection instead of failing.
      sessionType: "foreground",
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(bytesSent / Math.max(totalBytes, bytesSent, 1)),
    });
  } finally {
    if (isInMemory && file.exists) file.delete();
  }
}
