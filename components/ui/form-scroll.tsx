import { useRef, type ReactElement } from "react";
import {
  ScrollView,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from "react-native";

const ROOM_FOR_HINT = 32;

/** Keeps the focused field in view when the keyboard takes part of the height. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const field = useRef<FocusEvent["target"]>(null);
  const offset = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const frame = scroller.current?.getNativeScrollRef();
    if (!frame) return;
    field.current?.measureLayout(frame, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_FOR_HINT - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={reveal}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onFocus={(event) => {
        // A sheet's fields are not those of the screen behind it.
        event.stopPropagation();
        field.current = event.target;
      }}
      onBlur={({ target }) => {
        if (field.current === target) field.current = null;
      }}
      {...props}
    />
  );
}
