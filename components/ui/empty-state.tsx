import type { ReactElement } from "react";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";
import { errorText } from "@/lib/i18n/error-text";
import { errorCode } from "@/shared/api/error";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-3 h-24 w-24 items-center justify-center">
        <View className="absolute h-20 w-20 rounded-3xl bg-primary/15 [transform:rotate(12deg)]" />
        <View className="h-20 w-20 items-center justify-center rounded-3xl border-2 border-primary/40 bg-background">
          <Icon name={icon} size={38} color="primary" />
        </View>
        <View className="absolute right-1 top-1 h-4 w-4 rounded-full bg-amber" />
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        className="text-center"
      >
        {title}
      </Text>
      <Text
        color="muted"
        className="max-w-80 text-center text-[15px] leading-[22px]"
      >
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 rounded-full px-6" />}
    </View>
  );
}

/** Stands in for content that could not be loaded. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const action: ButtonProps = {
    label: t("actions.retry"),
    variant: "secondary",
    onPress: onRetry,
  };
  return errorCode(error) === "offline" ? (
    <EmptyState
      icon="wifi-off"
      title={errorText(error)}
      message={t("connection.hint")}
      action={action}
    />
  ) : (
    <EmptyState
      icon="error-outline"
      title={t("loadFailed")}
      message={errorText(error)}
      action={action}
    />
  );
}
