import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "@/hooks/sync/use-account";
import { useFormat } from "@/hooks/ui/use-format";
import { api } from "@/lib/api/client";
import { AppError } from "@/shared/api/error";
import { mockRoutes } from "@/shared/mocks/routes";
import type { Stored } from "@/shared/sync/kinds";

const POLL_MS = 700;

export function useAdvice({
  id,
  updatedAt,
}: Stored<"mockExam">): UseQueryResult<string> {
  const { sync } = useAccount();
  const { language } = useFormat();
  return useQuery({
    queryKey: ["advice", id, updatedAt, language],
    refetchOnWindowFocus: false,
    async queryFn({ signal }) {
      // The server advises on its own copy of the mock.
      await sync.syncRecords();
      const params = { mockId: id };
      let analysis = await api.call(
        mockRoutes.analyse,
        { params, query: { language } },
        { signal },
      );
      while (analysis.analysisStatus === "pending") {
        await new Promise((resolve) => setTimeout(resolve, POLL_MS));
        analysis = await api.call(mockRoutes.analysis, { params }, { signal });
      }
      if (analysis.analysisText) return analysis.analysisText;
      throw new AppError(
        503,
        analysis.analysisFailure ?? "internal",
        "The advice could not be written",
      );
    },
  });
}
