import type { FileSource } from "@/lib/files/types";

export async function toBlob(source: FileSource): Promise<Blob> {
  const content =
    "bytes" in source
      ? source.bytes.slice()
      : await (await fetch(source.uri)).blob();
  return new Blob([content], { type: source.type });
}
