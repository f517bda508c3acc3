import { useEffect, useState, type ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useOnline } from "@/hooks/ui/use-online";
import { useTranslation } from "@/hooks/ui/use-translation";

const RECONNECTED_MS = 2200;

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const [shown, setShown] = useState(false);
  if (!online && !shown) setShown(true);

  useEffect(() => {
    if (!online || !shown) return;
    const timer = setTimeout(() => setShown(false), RECONNECTED_MS);
    return () => clearTimeout(timer);
  }, [online, shown]);

  if (!shown) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-night px-4 py-1.5"
    >
      <View
        className={classNames(
          "h-2 w-2 rounded-full",
          online ? "bg-green" : "bg-red",
        )}
      />
      <Text variant="label" color="white" className="shrink">
        {t(online ? "connection.back" : "connection.lost")}
      </Text>
    </View>
  );
}
