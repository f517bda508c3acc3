import {
  Fragment,
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from "react";
import { Virtualizer, type VirtualizerHandle } from "virtua";
import type { ListProps } from "@/components/ui/list-props";

/** Virtua holds a position until the rows settle, and by then the last row may be another. */
const PAST_THE_END = 1e7;

/** Virtua asks for each line at every scroll event, and skips those that are the same element. */
function onceEach(
  lineAt: (line: number) => ReactElement,
): (_: unknown, line: number) => ReactElement {
  const lines = new Map<number, ReactElement>();
  return (_, line) => {
    if (!lines.has(line)) lines.set(line, lineAt(line));
    return lines.get(line)!;
  };
}

/** In a browser FlashList forces a layout for each row that it measures, so Virtua takes its place. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  columns = 1,
  header,
  empty,
  gutter,
  endMargin = 24,
  startsAtEnd,
  scrollsItself,
  onScroll,
  onResize,
  ref,
}: ListProps<Item>): ReactElement {
  const list = useRef<VirtualizerHandle>(null);
  // The header is the first line, and the margin the last.
  const lastLine = Math.ceil(items.length / columns) + 1;
  useLayoutEffect(() => {
    if (startsAtEnd) list.current?.scrollTo(PAST_THE_END);
  }, [startsAtEnd]);

  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      scrollToStart() {
        if (list.current?.scrollOffset) list.current.scrollTo(0);
      },
      // Virtua's own method holds the position for a while, against a student who scrolls away.
      scrollToEnd: () =>
        scroller.current?.scrollTo({ top: list.current?.scrollSize }),
    }),
    [],
  );

  const lineClass = `flex flex-col ${scrollsItself ? "pointer-events-auto" : ""}`;
  function lineAt(line: number): ReactElement {
    if (line === 0)
      return (
        <div key="header" className={lineClass}>
          {header}
          {items.length === 0 && empty}
        </div>
      );
    if (line === lastLine)
      return <div key="end" style={{ height: endMargin }} />;
    const first = (line - 1) * columns;
    return (
      <div
        key={`row ${keyOf(items[first]!, first)}`}
        className={lineClass}
        style={
          columns > 1
            ? {
                display: "grid",
                gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))`,
              }
            : undefined
        }
      >
        {items.slice(first, first + columns).map((item, column) => (
          <Fragment key={column}>{renderItem(item)}</Fragment>
        ))}
      </div>
    );
  }

  return (
    <div
      ref={scroller}
      className="min-h-0 flex-1 overflow-y-auto overflow-x-hidden [contain:strict]"
      style={{ paddingInline: gutter }}
    >
      <Virtualizer
        ref={list}
        data={{ length: lastLine + 1 }}
        itemSize={rowHeight}
        keepMounted={[0]}
        onResize={onResize}
        onScroll={(offset) =>
          list.current &&
          onScroll?.({
            offset,
            contentHeight: list.current.scrollSize,
            viewHeight: list.current.viewportSize,
          })
        }
      >
        {onceEach(lineAt)}
      </Virtualizer>
    </div>
  );
}
