import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { MockParams } from "@/app/mocks/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { MissingMock } from "@/components/mocks/missing-mock";
import { MockForm } from "@/components/mocks/mock-form";
import { LoadingScreen } from "@/components/ui/screen-boundary";
import { useProfile } from "@/hooks/study/use-profile";
import { useToday } from "@/hooks/study/use-today";
import { useCache } from "@/hooks/sync/use-cache";
import { useRecord } from "@/hooks/sync/use-records";
import { resumeDraft } from "@/lib/mocks/kept-draft";
import { draftOf } from "@/shared/mocks/draft";
import { examOf, trackOf } from "@/shared/syllabus/syllabus";

export function NewMockScreen({
  route,
}: ScreenProps<MockParams, "NewMock">): ReactElement {
  const profile = useProfile();
  const cache = useCache();
  const today = useToday();
  const papers = profile ? trackOf(profile).papers : [];
  const { data: draft } = useQuery({
    queryKey: ["mock-draft", route.key],
    queryFn: () => resumeDraft(cache, papers, today, route.params?.paper),
    enabled: !!profile,
    staleTime: "static",
    gcTime: 0,
    throwOnError: true,
  });
  if (!profile || !draft) return <LoadingScreen />;
  return (
    <MockForm examType={profile.examType} papers={papers} initial={draft} />
  );
}

export function EditMockScreen({
  route,
}: ScreenProps<MockParams, "EditMock">): ReactElement {
  const mock = useRecord("mockExam", route.params.mockId);
  if (!mock) return mock === null ? <MissingMock /> : <LoadingScreen />;
  const papers = examOf(mock.examType).papers.filter(
    ({ id }) => id === mock.paper,
  );
  return (
    <MockForm
      examType={mock.examType}
      papers={papers}
      initial={draftOf(mock)}
      saved={mock}
    />
  );
}
