import type { ReactElement } from "react";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { errorText } from "@/lib/i18n/error-text";

const icons = {
  primary: "info-outline",
  success: "check-circle",
  warning: "warning-amber",
  error: "error-outline",
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone?: keyof typeof icons;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonProps;
}

/** A tinted message inside a screen. */
export function Notice({
  tone = "primary",
  icon = icons[tone],
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  return (
    <Card
      tint={tone === "warning" ? "amber" : tone}
      role={tone === "error" ? "alert" : "status"}
      className="flex-row gap-2.5 rounded-[14px] p-3"
    >
      <Icon name={icon} size={20} color={tone} />
      <View className="flex-1 items-start gap-0.5">
        {!!title && (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {action && (
          <Button
            compact
            variant="secondary"
            className="mt-2 bg-background"
            {...action}
          />
        )}
      </View>
    </Card>
  );
}

/** Draws nothing while there is no error. */
export function ErrorNotice({
  error,
  action,
}: {
  error: unknown;
  action?: ButtonProps;
}): ReactElement | null {
  return error ? (
    <Notice tone="error" message={errorText(error)} action={action} />
  ) : null;
}
