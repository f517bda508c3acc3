import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { classNames } from "@/components/ui/class-names";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";

/** A bar that stands where content will be. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  return (
    <View
      className={classNames(
        "h-4 rounded-lg bg-border opacity-70 web:motion-safe:animate-pulse",
        className,
      )}
    />
  );
}

export function SkeletonList({
  rows = 4,
  className,
}: {
  rows?: number;
  className?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      aria-busy
      className={classNames("gap-3", className)}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row items-center">
          <Skeleton className="h-9 w-9 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="w-3/4" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
