import type { ReactElement } from "react";
import type { BaseTextProps } from "@/components/ui/base-text";

/** One element, where React Native for Web renders five components. Text is half of every screen. */
export function BaseText({
  className = "",
  style,
  numberOfLines: lines = 0,
  selectable,
  allowFontScaling: _zoomsWithThePage,
  maxFontSizeMultiplier: _unlimited,
  ...rest
}: BaseTextProps): ReactElement {
  const clamp = ["", "one-line"][lines] ?? "some-lines";
  return (
    <span
      aria-level={rest.role === "heading" ? 1 : undefined}
      {...rest}
      className={`base-text ${clamp} ${selectable === false ? "select-none" : ""} ${className}`}
      style={{
        ...style,
        lineHeight: style?.lineHeight && `${style.lineHeight}px`,
        WebkitLineClamp: lines > 1 ? lines : undefined,
      }}
    />
  );
}
