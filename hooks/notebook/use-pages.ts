import { useCallback, useMemo } from "react";
import { useRecords } from "@/hooks/sync/use-records";
import { useTranslation } from "@/hooks/ui/use-translation";
import { newestFirst, type NotebookPage } from "@/shared/notebook/records";
import type { Stored } from "@/shared/sync/kinds";

/** Names a page for the screen, also one that has no title yet. */
export function usePageName(): (page: NotebookPage) => string {
  const { t } = useTranslation("notebook");
  return useCallback(
    ({ title, imageFileId, pdf, printedNumber }) => {
      const name =
        title || t(imageFileId ? "untitled.printed" : "untitled.blank");
      const page = pdf?.page ?? printedNumber;
      return page === undefined ? name : t("numberedName", { name, page });
    },
    [t],
  );
}

/** Every page, newest first, with the name to show as its title. */
export function usePages(): Stored<"notebookPage">[] | undefined {
  const pages = useRecords("notebookPage");
  const nameOf = usePageName();
  return useMemo(
    () =>
      pages
        ?.map((page) => ({ ...page, title: nameOf(page) }))
        .sort(newestFirst),
    [pages, nameOf],
  );
}
