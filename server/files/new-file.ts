import type { Jpeg } from "@/server/files/image";
import type { FileType } from "@/shared/files/routes";
import type { PrintedWord } from "@/shared/pages/findings";

export interface NewFile {
  type: FileType;
  pages: number;
  width: number;
  height: number;
  content: Uint8Array;
  words?: PrintedWord[];
}

export function imageFile({ jpeg, width, height }: Jpeg): NewFile {
  return { type: "image", pages: 1, width, height, content: jpeg };
}
