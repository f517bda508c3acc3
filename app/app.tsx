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
  if (!useLaunch()) return null;
  return (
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
}
