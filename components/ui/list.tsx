import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { View, type ViewProps } from "react-native";
import type { ListProps } from "@/components/ui/list-props";

/** FlashList throws if a row reports its size after the list has shrunk, which would close the app. */
function Cell({ onLayout, ...rest }: ViewProps): ReactElement {
  return (
    <View
      {...rest}
      onLayout={(event) => {
        try {
          onLayout?.(event);
        } catch {
          // The row is about to be removed.
        }
      }}
    />
  );
}

/** A list of any length, which draws only the rows near the screen. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  typeOf,
  columns,
  header,
  empty,
  gutter,
  endMargin = 24,
  startsAtEnd,
  onScroll,
  onResize,
  ref,
}: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const [firstIndex] = useState(startsAtEnd ? items.length - 1 : undefined);
  useImperativeHandle(
    ref,
    () => ({
      scrollToStart: () => list.current?.scrollToTop({ animated: false }),
      scrollToEnd: () =>
        list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    }),
    [],
  );

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      // FlashList counts its rows before an interrupted render has brought their items.
      renderItem={({ item }) => (item === undefined ? null : renderItem(item))}
      CellRendererComponent={Cell}
      getItemType={typeOf}
      numColumns={columns}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: endMargin,
      }}
      initialScrollIndex={firstIndex}
      // In a list that is read from the top, new rows come in there and should be seen.
      maintainVisibleContentPosition={{ disabled: !startsAtEnd }}
      keyboardShouldPersistTaps="handled"
      onLayout={onResize}
      onContentSizeChange={onResize}
      onScroll={({ nativeEvent }) =>
        onScroll?.({
          offset: nativeEvent.contentOffset.y,
          contentHeight: nativeEvent.contentSize.height,
          viewHeight: nativeEvent.layoutMeasurement.height,
        })
      }
    />
  );
}
