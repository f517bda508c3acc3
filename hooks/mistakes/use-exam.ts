import { useProfile } from "@/hooks/study/use-profile";
import type { Profile } from "@/shared/study/records";

/** The student's exam and daily time. The notebook's screens open only after onboarding. */
export function useExam(): Profile {
  const profile = useProfile();
  if (!profile) throw new Error("The mistake notebook needs a profile.");
  return profile;
}
