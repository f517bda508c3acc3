import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { FirstSyncScreen } from "@/app/account/first-sync-screen";
import { accountScreens } from "@/app/account/screens";
import { mentorScreens } from "@/app/mentor/screens";
import { mistakeScreens } from "@/app/mistakes/screens";
import { mockScreens } from "@/app/mocks/screens";
import { Flow } from "@/app/navigation/flow";
import { later } from "@/app/navigation/screen-table";
import { tabScreens } from "@/app/navigation/tabs";
import { notebookScreens } from "@/app/notebook/screens";
import { parentScreens } from "@/app/parents/screens";
import { onboardingScreens, studyScreens } from "@/app/study/screens";
import { PlanKeeper } from "@/components/plan/plan-keeper";
import { SaveFailureNotice } from "@/components/sync/save-failure-notice";
import { loadLater } from "@/components/ui/load-later";
import { LoadingScreen } from "@/components/ui/screen-boundary";
import { useMistakeWatch } from "@/hooks/mistakes/use-mistake-watch";
import { useProfile } from "@/hooks/study/use-profile";
import { useToday } from "@/hooks/study/use-today";
import { useWeek } from "@/hooks/study/use-week";
import { AccountProvider } from "@/hooks/sync/account-provider";
import { useHasArrived } from "@/hooks/sync/use-sync-status";
import { useOnline } from "@/hooks/ui/use-online";

const { Profile, Paywall, Privacy, Terms } = accountScreens;
const studentScreens = {
  ...tabScreens,
  ...studyScreens,
  ...notebookScreens,
  ...mistakeScreens,
  ...mentorScreens,
  ...mockScreens,
  ParentAccess: parentScreens.ParentAccess,
  Profile,
  Paywall,
  Privacy,
  Terms,
};

const BackgroundWork = loadLater(async () => (await later()).BackgroundWork);
const HEAD_START_MS = 400;

export function StudentRoot({ userId }: { userId: string }): ReactElement {
  const online = useOnline();
  return (
    <AccountProvider userId={userId}>
      <StudentFlow />
      <SaveFailureNotice />
      <ErrorBoundary fallback={null} resetKeys={[online]}>
        <PlanKeeper />
      </ErrorBoundary>
      <ErrorBoundary fallback={null} resetKeys={[online]}>
        <AfterHome />
      </ErrorBoundary>
    </AccountProvider>
  );
}

/** Home is drawn before anything else competes for the processor and the connection. */
function AfterHome(): ReactElement | null {
  const arrived = useHasArrived("ready");
  const drawn = !!useWeek(useToday()) && arrived;
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!drawn) return;
    const timer = setTimeout(() => setSettled(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [drawn]);
  return settled ? <BackgroundWork /> : null;
}

function StudentFlow(): ReactElement {
  useMistakeWatch();
  const arrived = useHasArrived("ready");
  const profile = useProfile();
  if (profile === undefined) return <LoadingScreen />;
  if (!arrived) return <FirstSyncScreen />;
  return profile ? (
    <Flow key="student" screens={studentScreens} />
  ) : (
    <Flow key="onboarding" screens={onboardingScreens} />
  );
}
