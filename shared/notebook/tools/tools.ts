import type { Point } from "@/shared/geometry/box";
import { pressEraser } from "@/shared/notebook/tools/eraser";
import { pressLasso } from "@/shared/notebook/tools/lasso";
import { pressMark } from "@/shared/notebook/tools/mark";
import { pressPen } from "@/shared/notebook/tools/pen";
import { pressText } from "@/shared/notebook/tools/text";
import type { Drag, Scene } from "@/shared/notebook/tools/tool";

export const tools = {
  pen: pressPen,
  eraser: pressEraser,
  lasso: pressLasso,
  text: pressText,
  mark: pressMark,
} satisfies Record<string, (scene: Scene, at: Point) => Drag>;

export type ToolName = keyof typeof tools;
