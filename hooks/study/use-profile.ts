import { useRecord } from "@/hooks/sync/use-records";
import { PROFILE_ID } from "@/shared/study/ids";
import type { Stored } from "@/shared/sync/kinds";

/** Undefined while loading, and null before onboarding. */
export function useProfile(): Stored<"profile"> | null | undefined {
  return useRecord("profile", PROFILE_ID);
}
