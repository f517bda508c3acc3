import { type RefObject, useMemo, useRef, useState } from "react";
import type { ListHandle, ListProps } from "@/components/ui/list-props";

const NEAR = 24;

interface FollowEnd {
  isAtEnd: boolean;
  goToEnd: () => void;
  listProps: Pick<ListProps<unknown>, "onScroll" | "onResize">;
}

/** Keeps a growing list at its end, until the student scrolls up to read. */
export function useFollowEnd(list: RefObject<ListHandle | null>): FollowEnd {
  const [isAtEnd, setAtEnd] = useState(true);
  const last = useRef({ isFollowing: true, offset: 0, height: 0 });

  const controls = useMemo((): Omit<FollowEnd, "isAtEnd"> => {
    function keepUp(): void {
      if (last.current.isFollowing) list.current?.scrollToEnd();
    }
    return {
      goToEnd() {
        last.current.isFollowing = true;
        keepUp();
      },
      listProps: {
        onResize: keepUp,
        onScroll({ offset, contentHeight: height, viewHeight }) {
          const isNearEnd = height - viewHeight - offset < NEAR;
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
