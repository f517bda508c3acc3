import { useEffect, useId, type ReactElement } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create, useStore } from "zustand";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { shadows } from "@/constants/theme";
import { useKeyboardHeight } from "@/hooks/ui/use-keyboard-height";
import { hideToast, toastStore } from "@/lib/feedback/toast";

const useHosts = create<string[]>(() => []);

/** An open sheet covers the app and has a host of its own, so only the newest host draws. */
export function ToastHost(): ReactElement | null {
  const id = useId();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { toast } = useStore(toastStore);
  const onTop = useHosts((hosts) => hosts.at(-1) === id);

  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () =>
      useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);

  // iOS has no live regions.
  useEffect(() => {
    if (toast && onTop && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast, onTop]);

  if (!toast || !onTop) return null;
  const { text, action } = toast;
  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute max-w-[92%] flex-row items-center self-center rounded-3xl bg-night px-4"
      style={{
        bottom: bottom + keyboardHeight + 100,
        boxShadow: shadows.floating,
        pointerEvents: action ? "auto" : "none",
      }}
    >
      <Text variant="label" color="white" className="shrink py-3">
        {text}
      </Text>
      {action && (
        <Touchable
          className="min-h-11 min-w-11 justify-center pl-4"
          onPress={() => {
            hideToast(toast);
            action.onPress();
          }}
        >
          <Text variant="label" color="amber">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
