import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { ApiClient } from "@/dev/api-client";
import { fileRoutes, type UploadedFile } from "@/shared/files/routes";

export function pageFixture(name: string): Buffer {
  return readFileSync(join(import.meta.dirname, "../fixtures/pages", name));
}

export function upload(
  client: ApiClient,
  bytes: Uint8Array,
  id?: string,
  name = "soru",
): Promise<UploadedFile> {
  const form = new FormData();
  if (id !== undefined) form.append("id", id);
  form.append("file", new Blob([new Uint8Array(bytes)]), name);
  return client.call(fileRoutes.upload, {}, { form });
}

export async function download(client: ApiClient, id: string): Promise<Buffer> {
  const response = await client.open(fileRoutes.download, { params: { id } });
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
