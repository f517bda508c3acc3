import { useQuery } from "@tanstack/react-query";
import { useIsInView } from "@/hooks/ui/use-is-in-view";
import { api } from "@/lib/api/client";
import { mentorRoutes } from "@/shared/mentor/routes";
import type { MentorState } from "@/shared/mentor/state";

const ASK_AGAIN_MS = 3000;

export function useMentorState(): MentorState | undefined {
  return useQuery({
    queryKey: ["mentor", "state"],
    subscribed: useIsInView(),
    queryFn: () => api.call(mentorRoutes.state),
    refetchInterval: ({ state }) =>
      state.data?.status !== "ready" && ASK_AGAIN_MS,
  }).data;
}
