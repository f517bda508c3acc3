import type { FileSource } from "@/lib/files/types";
import { newId } from "@/lib/ids";
import { inkStudio } from "@/lib/mistakes/ink-crop";
import type { PageInk } from "@/lib/notebook/read-page";
import { takeTurns } from "@/lib/store/in-turn";
import type { Box } from "@/shared/geometry/box";

const inTurn = takeTurns();

/** A JPEG of the ink and typed text in a box, on white paper. */
export function cutInk(ink: PageInk, box: Box): Promise<FileSource> {
  return inTurn(async () => {
    const uri = await new Promise<string>((finish) => {
      inkStudio.setState({ sitting: { id: newId(), ink, box, finish } });
    }).finally(() => inkStudio.setState({ sitting: undefined }));
    return { uri, type: "image/jpeg" };
  });
}
