import { currentToken, refusal, urlOf } from "@/lib/api/client";
import { sendFile } from "@/lib/files/send-file";
import type { FileSource, UploadOptions } from "@/lib/files/types";
import { isOnline } from "@/lib/network/connection";
import { AppError } from "@/shared/api/error";
import { fileRoutes, type UploadedFile } from "@/shared/files/routes";

/** A large file may take any time, as long as it moves. The server gets as long again to check it. */
const STALL_MS = 60_000;

export async function uploadFile(
  id: string,
  source: FileSource,
  { onProgress, signal }: UploadOptions = {},
): Promise<UploadedFile> {
  if (!isOnline()) throw new AppError(0, "offline", "The device is offline");
  const token = currentToken();
  const request = new AbortController();
  const abort = (): void => request.abort();
  let stall = setTimeout(abort, STALL_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);

  const { status, body } = await sendFile({
    url: urlOf(fileRoutes.upload),
    headers: { Authorization: `Bearer ${token}` },
    id,
    source,
    signal: request.signal,
    onProgress(fraction) {
      clearTimeout(stall);
      stall = setTimeout(abort, STALL_MS);
      onProgress?.(fraction);
    },
  })
    .catch((cause: unknown) => {
      const interrupted = signal?.aborted ? "cancelled" : "timeout";
      const code = request.signal.aborted ? interrupted : "offline";
      throw new AppError(0, code, "The upload did not finish", { cause });
    })
    .finally(() => {
      clearTimeout(stall);
      signal?.removeEventListener("abort", abort);
    });

  if (status >= 300) throw refusal(status, body, token);
  // A Wi-Fi sign-in page answers 200 too, and must not pass for the server's confirmation.
  try {
    return fileRoutes.upload.reply.parse(JSON.parse(body));
  } catch (cause) {
    throw new AppError(0, "offline", "Something else answered", { cause });
  }
}
