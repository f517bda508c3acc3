import { useEffect, type ReactElement } from "react";
import { MistakeWorker } from "@/components/mistakes/mistake-worker";
import { PageReader } from "@/components/notebook/page-reader";
import { loadTheRest } from "@/components/ui/load-later";
import { useEntitlementCheck } from "@/hooks/billing/use-premium";
import { useReminderSchedule } from "@/hooks/reminders/use-reminder-schedule";
import { useOnline } from "@/hooks/ui/use-online";
import { kinds } from "@/shared/sync/kinds";

// Zod builds a schema on its first use, which would otherwise hold up the first tick.
kinds.studyLog.safeParse({});

/** What goes on behind a student's screens. */
export function BackgroundWork(): ReactElement {
  const online = useOnline();
  useEntitlementCheck();
  useReminderSchedule();
  useEffect(() => {
    if (online) void loadTheRest();
  }, [online]);
  return (
    <>
      <PageReader />
      <MistakeWorker />
    </>
  );
}
