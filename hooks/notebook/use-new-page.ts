import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useMediaPicker } from "@/hooks/media/use-media-picker";
import { useAccount } from "@/hooks/sync/use-account";
import { showError } from "@/lib/feedback/toast";
import { newId } from "@/lib/ids";
import { isOnline } from "@/lib/network/connection";
import { createPhotoPage, importPdf } from "@/lib/notebook/create-pages";
import { AppError } from "@/shared/api/error";

export type PageSource = "blank" | "camera" | "gallery" | "pdf";

interface NewPage {
  /** Call it straight from a press: browsers open a picker only then. */
  open(source: PageSource): void;
  /** The source whose file is being shrunk or imported. */
  busyWith: PageSource | null;
}

/** Makes a page and opens it. On the Page screen it takes the current page's place. */
export function useNewPage(): NewPage {
  const notebook = useAccount();
  const navigation = useNavigation();
  const media = useMediaPicker();
  const [lastSource, setLastSource] = useState<PageSource | null>(null);
  const [isImporting, setImporting] = useState(false);

  async function create(
    source: Exclude<PageSource, "blank">,
  ): Promise<string | undefined> {
    if (source === "pdf" && !isOnline())
      throw new AppError(0, "offline", "The backend renders a PDF's pages");
    const picked = await media.pick(source);
    if (!picked) return undefined;
    setImporting(true);
    if (picked.kind === "image") return createPhotoPage(notebook, picked);
    const [firstPageId] = await importPdf(notebook, picked);
    return firstPageId;
  }

  return {
    open(source) {
      if (source === "blank")
        return navigation.navigate("Page", { pageId: newId(), paper: source });
      setLastSource(source);
      create(source)
        .then((pageId) => pageId && navigation.navigate("Page", { pageId }))
        .catch(showError)
        .finally(() => setImporting(false));
    },
    busyWith: media.isPreparing || isImporting ? lastSource : null,
  };
}
