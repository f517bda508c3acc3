import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

export interface Selection {
  /** Undefined while the student is not selecting. */
  ids: ReadonlySet<string> | undefined;
  select: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  stop: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  const isSelecting = ids !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return;
      const backButton = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          setIds(undefined);
          return true;
        },
      );
      return () => backButton.remove();
    }, [isSelecting]),
  );

  return {
    ids,
    toggle,
    select: (chosen) => setIds(new Set(chosen)),
    stop: () => setIds(undefined),
  };
}
