import { expect, test } from "vitest";
import { inkRoutes } from "@/shared/ink/routes";
import { recordRoutes } from "@/shared/sync/record-routes";

test.each([inkRoutes.recognize, recordRoutes.notebookPage.put])(
  "$path looks no further than the first bad stroke",
  ({ body }) => {
    const strokes = [[[1, 2]], ...Array(900).fill([{ x: 1, y: 2 }])];
    expect(body.safeParse({ strokes }).error?.issues).toMatchObject([
      { path: ["strokes", 1, 0] },
    ]);
  },
);
