import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { errorText } from "@/lib/i18n/error-text";

export interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<TextFieldProps, "error"> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form whose schema gives error codes as its messages. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && errorText(error.message)}
      {...props}
    />
  );
}
