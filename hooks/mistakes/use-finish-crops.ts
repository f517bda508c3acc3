import { useCallback } from "react";
import { useAccount } from "@/hooks/sync/use-account";
import { cutPage } from "@/lib/mistakes/cut";
import { scissors } from "@/lib/mistakes/scissors";

/** Await it before deleting a page: a crop of ink outlives its page only once it is cut. */
export function useFinishCrops(): (pageId: string) => Promise<void> {
  const account = useAccount();
  return useCallback(
    async (pageId) => {
      const page = await account.store.get("notebookPage", pageId);
      // An uncut crop of a photo keeps that photo, and is cut from it later.
      if (page && !page.imageFileId) await cutPage(account, pageId, scissors);
    },
    [account],
  );
}
