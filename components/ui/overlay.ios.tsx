import { useLayoutEffect, type ReactElement } from "react";
import { Animated, Keyboard, useAnimatedValue } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "@/components/ui/overlay";

const FADE_IN = { toValue: 1, duration: 200, useNativeDriver: true };

/**
 * Not a `Modal`: while one is closing, iOS refuses to present anything else, and a sheet's
 * button may lead straight to another sheet or to the camera.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const opacity = useAnimatedValue(0);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, FADE_IN).start();
  }, [opacity]);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View
        style={{ flex: 1, opacity }}
        onAccessibilityEscape={onClose}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
