import type { ReactElement } from "react";
import { LoadingScreen } from "@/components/ui/screen-boundary";

export function MentorScreen(): ReactElement {
  return <LoadingScreen />;
}
