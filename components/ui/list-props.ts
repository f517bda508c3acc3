import type { ReactElement, Ref } from "react";

export interface ListHandle {
  scrollToStart(): void;
  scrollToEnd(): void;
}

export interface ScrollPosition {
  offset: number;
  contentHeight: number;
  viewHeight: number;
}

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactElement;
  /** A phone reuses a row's views for another item of the same type. */
  typeOf?: (item: Item) => string;
  /** The usual height of a row, by which a browser guesses how many fill the screen. */
  rowHeight: number;
  columns?: number;
  /** Scrolls with the rows, and keeps its state while out of view. */
  header?: ReactElement;
  empty?: ReactElement;
  /** Space at both sides. */
  gutter?: number;
  /** Space under the last row. */
  endMargin?: number;
  startsAtEnd?: boolean;
  /** A browser ignores taps during a scroll, unless it is the list's own doing. */
  scrollsItself?: boolean;
  onScroll?: (position: ScrollPosition) => void;
  /** The list or its content has changed height. */
  onResize?: () => void;
  ref?: Ref<ListHandle>;
}
