import { useState, type ReactElement } from "react";
import type { DateFieldProps } from "./date-field";
import { FIELD_TEXT, FieldFrame } from "@/components/ui/field-frame";
import { useFormat } from "@/hooks/ui/use-format";

export function DateField({
  mode = "date",
  value,
  onChange,
  min,
  max = "9999-12-31",
  ...labels
}: DateFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const format = useFormat();
  // The browser orders day and month by its own language, which may not be the app's.
  const spelledOut = mode === "date" && value && format.date(value);
  return (
    <FieldFrame
      {...labels}
      hint={[spelledOut, labels.hint].filter(Boolean).join(" · ")}
      focused={focused}
    >
      <input
        type={mode}
        aria-label={labels.label}
        aria-invalid={!!labels.error}
        value={value}
        min={min}
        max={mode === "date" ? max : undefined}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className={`${FIELD_TEXT} min-h-[50px] bg-transparent`}
      />
    </FieldFrame>
  );
}
