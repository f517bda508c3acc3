import { skipToken, useQuery } from "@tanstack/react-query";
import { useFiles } from "@/hooks/sync/use-files";

/** Another device sends its record first and the picture after it, so a missing one is asked for again. */
const ASK_AGAIN_MS = 10_000;
/** Short, because the web lets go of addresses that have not been asked for lately. */
const REMEMBER_MS = 5000;

interface FileUri {
  /** Undefined while loading, after a failure, and without an id. */
  uri: string | undefined;
  failed: boolean;
}

export function useFileUri(id: string | null | undefined): FileUri {
  const files = useFiles();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ["file-uri", id],
    queryFn: id ? () => files.uri(id) : skipToken,
    staleTime: Infinity,
    gcTime: REMEMBER_MS,
    refetchInterval: ({ state }) => state.status === "error" && ASK_AGAIN_MS,
  });
  return {
    uri: data,
    failed: data === undefined && errorUpdateCount > 0,
  };
}
