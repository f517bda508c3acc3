import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonList } from "@/components/ui/skeleton";

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <Skeleton className="mt-2 h-7 w-1/2" />
      <SkeletonList />
    </Screen>
  );
}

function FailedScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** A screen that cannot be drawn offers a retry, and the rest of the app goes on. */
export function ScreenBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>
  );
}
