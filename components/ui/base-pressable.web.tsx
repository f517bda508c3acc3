import type { ReactElement } from "react";
import type { BasePressableProps } from "@/components/ui/base-pressable";

/** A real button answers Space and Enter in any role, and renders nothing on a hover or a press. */
export function BasePressable({
  className = "",
  onPress,
  onLongPress,
  ...rest
}: BasePressableProps): ReactElement {
  return (
    <button
      {...rest}
      type="button"
      className={`base-pressable ${className}`}
      onClick={(event) => {
        // React would pass a sheet's click on to whatever holds the sheet.
        event.stopPropagation();
        onPress?.();
      }}
      // A browser's long press, or a right click.
      onContextMenu={
        onLongPress &&
        ((event) => {
          event.preventDefault();
          onLongPress();
        })
      }
    />
  );
}
