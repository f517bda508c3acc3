import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { FormField, type FormFieldProps } from "@/components/ui/form-field";
import { IconButton } from "@/components/ui/icon-button";
import { useTranslation } from "@/hooks/ui/use-translation";

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, "label">,
): ReactElement {
  const { t } = useTranslation("account");
  return (
    <FormField
      label={t("email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation("account");
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? "visibility-off" : "visibility"}
          color="muted"
          label={t(shown ? "hideTyped" : "showTyped")}
          onPress={() => setShown(!shown)}
          className="mr-1"
        />
      }
      {...props}
    />
  );
}
