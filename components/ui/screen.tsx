import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { classNames } from "@/components/ui/class-names";
import { FormScroll } from "@/components/ui/form-scroll";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { View } from "@/components/ui/view";

interface ScreenProps {
  /** A `TopBar` or a `TabHeader`. */
  header?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** False for a list or a canvas, which then fills the screen without gutters. */
  scroll?: boolean;
  className?: string;
  children: ReactNode;
}

const COLUMN = "w-full max-w-content self-center";

/** Keeps a screen's content clear of the status bar, the home bar and the keyboard. */
export function Screen({
  header,
  footer,
  scroll = true,
  className,
  children,
}: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const paddingBottom =
    use(BottomTabBarHeightContext) === undefined ? bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: top,
          paddingBottom,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        <OfflineBanner />
        {header}
        {scroll ? (
          <FormScroll
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View
              className={classNames(COLUMN, "grow gap-5 p-4 pb-8", className)}
            >
              {children}
            </View>
          </FormScroll>
        ) : (
          <View className={classNames(COLUMN, "flex-1", className)}>
            {children}
          </View>
        )}
        {!!footer && (
          <View className={classNames(COLUMN, "gap-2 px-4 py-3")}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
