import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirm } from "@/lib/feedback/confirm";

/** Asks before a screen with unsaved changes is left. Call the result once they are saved. */
export function useLeaveGuard(
  hasChanges: boolean,
  question: Parameters<typeof confirm>[0],
): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirm({ ...question, destructive: true })))
      navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
