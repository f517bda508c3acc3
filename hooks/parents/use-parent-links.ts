import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import {
  parentRoutes,
  type FollowedStudent,
  type ParentLink,
} from "@/shared/parents/routes";

const LINKS = { queryKey: ["parent-links"] };
const LINK_CHECK_MS = 2000;
const FIGURES_MS = 30_000;

export function useParentLinks(): UseQueryResult<ParentLink[]> {
  return useQuery({
    ...LINKS,
    queryFn: () => api.call(parentRoutes.links),
    refetchInterval: LINK_CHECK_MS,
    gcTime: 0,
  });
}

/** Runs a call that changes links, and stays pending until the list shows the change. */
export function useLinkChange<Input>(
  call: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: call,
    onSuccess: () => queryClient.invalidateQueries(LINKS),
  });
}

interface Panel {
  students?: FollowedStudent[];
  error: Error | null;
  retry: () => void;
}

/** Figures live in memory only, and show only while the server keeps confirming their link. */
export function useParentPanel(): Panel {
  const links = useParentLinks();
  const linkIds = links.data?.map(({ id }) => id);
  const figures = useQuery({
    queryKey: ["parent-panel", linkIds],
    queryFn: () => api.call(parentRoutes.panel),
    enabled: !!linkIds,
    placeholderData: keepPreviousData,
    refetchInterval: FIGURES_MS,
    gcTime: 0,
  });
  const error = links.error ?? figures.error;
  return {
    error,
    students: error
      ? undefined
      : figures.data?.filter(({ linkId }) => linkIds?.includes(linkId)),
    retry: () => void Promise.all([links.refetch(), figures.refetch()]),
  };
}
