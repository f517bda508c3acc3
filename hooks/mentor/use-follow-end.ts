import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useMemo, useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

const NEAR = 24;

interface FollowEnd {
  isAtEnd: boolean;
  goToEnd: () => void;
  listProps: Pick<
    ScrollViewProps,
    "onScroll" | "onContentSizeChange" | "onLayout"
  >;
}

/** Keeps a growing list at its end, until the student scrolls up to read. */
export function useFollowEnd<Item>(
  list: RefObject<FlashListRef<Item> | null>,
): FollowEnd {
  const [isAtEnd, setAtEnd] = useState(true);
  const last = useRef({ isFollowing: true, offset: 0, height: 0 });

  const controls = useMemo((): Omit<FollowEnd, "isAtEnd"> => {
    function keepUp(): void {
      if (last.current.isFollowing)
        list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    return {
      goToEnd() {
        last.current.isFollowing = true;
        keepUp();
      },
      listProps: {
        onLayout: keepUp,
        onContentSizeChange: keepUp,
        onScroll({
          nativeEvent: { contentOffset, contentSize, layoutMeasurement },
        }) {
          const offset = contentOffset.y;
          const { height } = contentSize;
          const isNearEnd = height - layoutMeasurement.height - offset < NEAR;
          // The offset also falls when rows turn out shorter than the list had guessed.
          const wentUp =
            offset < last.current.offset && height === last.current.height;
          const isFollowing =
            isNearEnd || (last.current.isFollowing && !wentUp);
          last.current = { isFollowing, offset, height };
          setAtEnd(isFollowing);
        },
      },
    };
  }, [list]);
  return { isAtEnd, ...controls };
}
