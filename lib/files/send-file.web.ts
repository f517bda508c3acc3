import type { UploadRequest } from "@/lib/files/types";
import { toBlob } from "@/lib/files/web-blob";

/** XMLHttpRequest, because `fetch` does not report an upload's progress. */
export async function sendFile({
  url,
  headers,
  id,
  source,
  onProgress,
  signal,
}: UploadRequest): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append("id", id);
  form.append("file", await toBlob(source), id);
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(loaded / Math.max(total, loaded, 1));
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = ({ type }) =>
      reject(new Error(`The upload ended with "${type}".`));
    signal.addEventListener("abort", () => request.abort());
    request.send(form);
  });
}
