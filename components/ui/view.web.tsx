import type { ReactElement } from "react";
import type { ViewProps } from "@/components/ui/view";

/** React Native for Web's `View` runs a dozen hooks, for gestures and measuring that few views need. */
export function View({
  className = "",
  testID,
  accessible: _byItsRole,
  ...rest
}: ViewProps): ReactElement {
  return (
    <div {...rest} data-testid={testID} className={`base-view ${className}`} />
  );
}
