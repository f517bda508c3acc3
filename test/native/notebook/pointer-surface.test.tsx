import { expect, it } from "@jest/globals";
import { render } from "@testing-library/react-native";
import {
  type GestureTouchEvent,
  type PanGesture,
  PointerType,
} from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { PointerSurface } from "@/components/notebook/pointer-surface";
import { ScratchPaper } from "@/lib/notebook/scratch-paper";
import { through } from "@/test/support/handwriting";

type Phase =
  "onTouchesDown" | "onTouchesMove" | "onTouchesUp" | "onTouchesCancelled";

function touch(phase: Phase, pointerType: PointerType, x: number, y: number) {
  const { handlers } = getByGestureTestId("pointer-surface") as PanGesture;
  handlers[phase]?.(
    { pointerType, changedTouches: [{ id: 0, x, y }] } as GestureTouchEvent,
    undefined as never,
  );
}

it("draws the stylus's line, and nothing for the palm that the system cancels or that lands later", () => {
  const paper = new ScratchPaper();
  render(
    <PointerSurface tracker={paper.tracker} label="Page">
      {null}
    </PointerSurface>,
  );

  touch("onTouchesDown", PointerType.TOUCH, 300, 500);
  touch("onTouchesCancelled", PointerType.TOUCH, 300, 500);
  touch("onTouchesDown", PointerType.STYLUS, 40, 100);
  touch("onTouchesMove", PointerType.STYLUS, 90, 100);
  touch("onTouchesUp", PointerType.STYLUS, 140, 100);
  touch("onTouchesDown", PointerType.TOUCH, 300, 500);
  touch("onTouchesUp", PointerType.TOUCH, 300, 500);

  expect(paper.lines.getState().map(({ points }) => points)).toEqual([
    through([40, 100], [90, 100], [140, 100]),
  ]);
});
