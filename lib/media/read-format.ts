import { File, FileMode } from "expo-file-system";
import { type FileFormat, formatOf, HEAD_BYTES } from "@/lib/media/file-format";

export function readFormat(uri: string): FileFormat {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return formatOf(handle.readBytes(HEAD_BYTES));
  } finally {
    handle.close();
  }
}
