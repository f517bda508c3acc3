import { useEffect, useState } from "react";
import { useFiles } from "@/hooks/sync/use-files";

/** Another device sends its record first and the picture after it, so a missing one is asked for again. */
const ASK_AGAIN_MS = 5000;

interface FileUri {
  /** Undefined while loading, after a failure, and without an id. */
  uri?: string;
  failed?: boolean;
}

/** It is no query, because setting one up for each picture slows a scrolling list. */
export function useFileUri(id: string | null | undefined): FileUri {
  const files = useFiles();
  const [found, setFound] = useState<FileUri & { id: string }>();
  useEffect(() => {
    if (!id) return;
    let isWanted = true;
    let nextTry: ReturnType<typeof setTimeout> | undefined;
    const ask = async (): Promise<void> => {
      const uri = await files.uri(id).catch(() => undefined);
      if (!isWanted) return;
      setFound({ id, uri, failed: !uri });
      if (!uri) nextTry = setTimeout(ask, ASK_AGAIN_MS);
    };
    void ask();
    return () => {
      isWanted = false;
      clearTimeout(nextTry);
    };
  }, [files, id]);
  return found && found.id === id ? found : {};
}
