import type { ReactElement } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Root } from "@/app/navigation/root";
import { ConfirmHost } from "@/components/ui/confirm-host";
import { ScreenBoundary } from "@/components/ui/screen-boundary";
import { ThemeRoot } from "@/components/ui/theme-root";
import { ToastHost } from "@/components/ui/toast-host";
import { useLaunch } from "@/hooks/account/use-launch";

export function App(): ReactElement | null {
  // Built first, so that its code is loaded while the device is being read.
  const app = (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeRoot>
        <ScreenBoundary>
          <Root />
        </ScreenBoundary>
        <ToastHost />
        <ConfirmHost />
      </ThemeRoot>
    </SafeAreaProvider>
  );
  return useLaunch() ? app : null;
}
