import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { BasePressableProps } from "@/components/ui/base-pressable";

/** A real button answers Space and Enter in any role, and renders nothing on a hover or a press. */
export function BasePressable(props: BasePressableProps): ReactElement {
  const { className = "", onPress, onLongPress, ...rest } = props;
  // Browsers have no long press.
  if (onLongPress) return <Pressable {...props} />;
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
    />
  );
}
