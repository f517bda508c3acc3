import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useToday } from "@/hooks/study/use-today";
import { weekdayModes } from "@/shared/plan/calendar";
import {
  type ExamForm,
  examFormSchema,
  type ExamSettings,
} from "@/shared/study/forms";
import type { Profile } from "@/shared/study/records";
import { examOf, trackOf } from "@/shared/syllabus/syllabus";

const USUAL_DAILY_MINUTES = 120;

export type ExamFormHandle = UseFormReturn<ExamForm, unknown, ExamSettings>;

/** The form behind onboarding and, given a profile, the exam settings. */
export function useExamForm(profile?: Profile): ExamFormHandle {
  const today = useToday();
  const hasTracks = profile && examOf(profile.examType).tracks.length > 1;
  return useForm({
    resolver: zodResolver(examFormSchema(today)),
    mode: "onTouched",
    defaultValues: {
      examType: profile?.examType ?? "",
      track: hasTracks ? trackOf(profile).id : null,
      examDate: profile?.examDate ?? "",
      dailyMinutes: String(profile?.dailyMinutes ?? USUAL_DAILY_MINUTES),
      weekdays: weekdayModes(profile ?? {}),
    },
  });
}
