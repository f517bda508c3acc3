import type { ReactElement } from "react";
import { ReportView } from "@/components/parents/report-view";
import { SkeletonList } from "@/components/ui/skeleton";
import { useProfile } from "@/hooks/study/use-profile";
import { useToday } from "@/hooks/study/use-today";
import { useRecords } from "@/hooks/sync/use-records";
import { reportOf } from "@/shared/parents/report";

export function ReportPreview(): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const logs = useRecords("studyLog");
  const mocks = useRecords("mockExam");
  const progress = useRecords("topicProgress");
  if (!profile || !logs || !mocks || !progress)
    return <SkeletonList rows={2} />;
  return (
    <ReportView report={reportOf({ profile, logs, mocks, progress }, today)} />
  );
}
