import { v5 as uuidFrom } from "uuid";

const NAMESPACE = "6d1f0c0e-52b7-4c0a-9a55-3f7be1d2a9c4";

/** Ids of made files derive from their source, so making one twice stores it once. */
export function pdfPageId(fileId: string, page: number): string {
  return uuidFrom(`${fileId}/${page}`, NAMESPACE);
}

export function straightPageId(fileId: string): string {
  return uuidFrom(`${fileId}/straight`, NAMESPACE);
}
