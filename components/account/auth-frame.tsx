import type { ReactElement, ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";

interface AuthFrameProps {
  header?: ReactNode;
  mark: ReactNode;
  title?: string;
  lead: string;
  children: ReactNode;
}

/** The one narrow column of the screens before Home. */
export function AuthFrame({
  header,
  mark,
  title,
  lead,
  children,
}: AuthFrameProps): ReactElement {
  return (
    <Screen header={header} className="max-w-[440px] justify-center gap-4 px-6">
      <View className="gap-3 pb-1">
        {mark}
        {!!title && (
          <Text role="heading" variant="hero">
            {title}
          </Text>
        )}
        <Text variant="answer" color="muted" className="leading-[22px]">
          {lead}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
