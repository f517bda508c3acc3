import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { classNames } from "@/components/ui/class-names";
import {
  FIELD_TEXT,
  FieldFrame,
  type FieldLabels,
} from "@/components/ui/field-frame";
import { useColors } from "@/hooks/ui/use-colors";

export interface TextFieldProps extends FieldLabels, TextInputProps {
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  className,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      focused={focused}
      className={className}
    >
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={classNames(
          FIELD_TEXT,
          input.multiline ? "min-h-24" : "min-h-[50px]",
        )}
        // React Native for Web knows only this older name.
        blurOnSubmit={input.submitBehavior === "submit" ? false : undefined}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}
