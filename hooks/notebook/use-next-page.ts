import { useNavigation } from "@react-navigation/native";
import { useNewPage } from "@/hooks/notebook/use-new-page";
import { useRecords } from "@/hooks/sync/use-records";
import type { NotebookPage } from "@/shared/notebook/records";

export interface NextPage {
  open: () => void;
  isCamera: boolean;
  isBusy: boolean;
}

/** The PDF's next page where there is one, and else the camera. Blank paper has no next page. */
export function useNextPage({
  imageFileId,
  pdf,
}: NotebookPage): NextPage | undefined {
  const navigation = useNavigation();
  const newPage = useNewPage();
  const following = useRecords("notebookPage")?.find(
    (other) =>
      pdf &&
      other.pdf?.fileId === pdf.fileId &&
      other.pdf.page === pdf.page + 1,
  );

  if (!imageFileId) return undefined;
  return {
    open: () =>
      following
        ? navigation.navigate("Page", { pageId: following.id })
        : newPage.open("camera"),
    isCamera: !following,
    isBusy: newPage.busyWith !== null,
  };
}
