import type { ReactElement } from "react";
import { LoadingScreen } from "@/components/ui/screen-boundary";

export function OnboardingScreen(): ReactElement {
  return <LoadingScreen />;
}
