import type { ReactElement } from "react";
import { ReportView } from "@/components/parents/report-view";
import { SkeletonList } from "@/components/ui/skeleton";
import { useToday } from "@/hooks/study/use-today";
import { useRecord, useRecords } from "@/hooks/sync/use-records";
import { reportOf } from "@/shared/parents/report";
import { PROFILE_ID } from "@/shared/study/ids";

export function ReportPreview(): ReactElement {
  const today = useToday();
  const profile = useRecord("profile", PROFILE_ID);
  const logs = useRecords("studyLog");
  const mocks = useRecords("mockExam");
  const progress = useRecords("topicProgress");
  if (!profile || !logs || !mocks || !progress)
    return <SkeletonList rows={2} />;
  return (
    <ReportView report={reportOf({ profile, logs, mocks, progress }, today)} />
  );
}
