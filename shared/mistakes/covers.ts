import {
  type Box,
  boxContains,
  overlapArea,
  type Point,
} from "@/shared/geometry/box";
import { boxInFrame, boxOnSheet, coversOn } from "@/shared/mistakes/picture";
import type { Area, Picture } from "@/shared/mistakes/records";
import { cornersOf } from "@/shared/notebook/geometry";
import { PAGE_WIDTH } from "@/shared/notebook/records";
import { boxWithinPage } from "@/shared/pages/straighten-box";

/** A question's pictures, one under another on a page of their own. Frames are in page units. */
export interface Stack {
  height: number;
  layers: { picture: Picture; frame: Box }[];
}

export function stackPictures(pictures: readonly Picture[]): Stack {
  let height = 0;
  const layers = pictures.map((picture) => {
    const frame = {
      x: 0,
      y: height,
      w: PAGE_WIDTH,
      h: PAGE_WIDTH / picture.aspect,
    };
    height += frame.h;
    return { picture, frame };
  });
  return { height, layers };
}

/** A cover for each picture that the box touches. */
export function coversFor({ layers }: Stack, box: Box): Area[] {
  return layers
    .filter(({ frame }) => overlapArea(frame, box) > 0)
    .map(({ picture, frame }) => ({
      sheet: picture.sheet,
      box: boxOnSheet(
        picture.box,
        boxWithinPage(cornersOf(boxInFrame(frame, box))),
      ),
    }));
}

export function coversAt(
  { layers }: Stack,
  covers: readonly Area[],
  at: Point,
): Area[] {
  return layers.flatMap(({ picture, frame }) =>
    coversOn(picture, covers).filter(({ box }) =>
      boxContains(boxOnSheet(frame, boxInFrame(picture.box, box)), at),
    ),
  );
}
