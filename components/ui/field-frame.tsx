import type { ReactElement, ReactNode } from "react";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldLabels {
  focused?: boolean;
  className?: string;
  children: ReactNode;
}

/** A field's label, its outlined box, and its hint or error underneath. */
export function FieldFrame({
  label,
  hint,
  error,
  focused,
  className,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View className={classNames("gap-1.5", className)}>
      <Text variant="label">{label}</Text>
      <View
        className={classNames(
          "min-h-[52px] flex-row items-center rounded-[14px] border border-outline bg-background",
          focused && "border-primary bg-primary/5",
          !!error && "border-error",
        )}
      >
        {children}
      </View>
      {error ? (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

/** 16 points, because iOS Safari zooms in on a smaller field. */
export const FIELD_TEXT =
  "min-w-0 flex-1 px-3.5 py-3 font-normal text-[16px] text-foreground web:outline-none";
