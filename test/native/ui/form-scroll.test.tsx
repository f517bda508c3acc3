import { expect, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { FormScroll } from "@/components/ui/form-scroll";

test.each([
  ["a hidden field comes up, with room for its hint", 500, 50, 0, [282]],
  ["a field taller than the room shows from its top", 500, 400, 0, [500]],
  ["a field in view stays where it is", 500, 50, 400, []],
])("when the keyboard leaves 300 points, %s", (_, top, height, y, scrolls) => {
  render(<FormScroll />);
  const { props, instance } = screen.UNSAFE_getByType(ScrollView);
  instance.getNativeScrollRef.mockReturnValue({});
  instance.scrollTo.mockClear();

  props.onScroll({ nativeEvent: { contentOffset: { y } } });
  props.onFocus({
    stopPropagation() {},
    target: { measureLayout: (_frame, report) => report(0, top, 320, height) },
  });
  props.onLayout({ nativeEvent: { layout: { height: 300 } } });

  expect(instance.scrollTo.mock.calls.map(([to]) => to.y)).toEqual(scrolls);
});
