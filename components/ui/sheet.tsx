import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { classNames } from "@/components/ui/class-names";
import { FormScroll } from "@/components/ui/form-scroll";
import { IconButton } from "@/components/ui/icon-button";
import { Overlay } from "@/components/ui/overlay";
import { Text } from "@/components/ui/text";
import { ToastHost } from "@/components/ui/toast-host";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False for a list: the sheet is then tall, and the list scrolls itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1 justify-end" style={{ paddingTop: top + 24 }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-black/45"
            onPress={onClose}
          />
          <View
            className={classNames(
              "w-full max-w-[560px] shrink self-center rounded-t-3xl border border-b-0 border-border bg-background",
              !scroll && "flex-1",
            )}
            style={{ paddingBottom: bottom }}
          >
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
            <View className="flex-row items-center py-1 pl-5 pr-2">
              <Text
                role="heading"
                aria-level={2}
                variant="title"
                className="flex-1"
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                color="muted"
                label={t("actions.close")}
                onPress={onClose}
              />
            </View>
            {scroll ? (
              <FormScroll
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-5 pb-5 pt-1"
              >
                {children}
              </FormScroll>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {!!footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Overlay>
  );
}
