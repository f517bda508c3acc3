import type { ReactElement } from "react";
import { LoadingScreen } from "@/components/ui/screen-boundary";

export function TopicsScreen(): ReactElement {
  return <LoadingScreen />;
}
