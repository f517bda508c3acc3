import { api } from "@/lib/api/client";
import type { FileSource } from "@/lib/files/types";
import { uploadFile } from "@/lib/files/upload";
import { sessionStore } from "@/lib/session/session";
import type { Device } from "@/lib/sync/account";
import { AppError } from "@/shared/api/error";
import { fileRoutes } from "@/shared/files/routes";
import { syncRoutes } from "@/shared/sync/routes";

/** A full batch needs this long on weak mobile data. No screen waits for it. */
const PUSH_MS = 60_000;

export function serverTransport(userId: string): Device["transport"] {
  /** A sync that outlives its session must not go on with the next person's. */
  async function asOwner<T>(request: () => Promise<T>): Promise<T> {
    if (sessionStore.getState().account?.user.id !== userId) {
      throw new AppError(401, "unauthorized", "The account is signed out");
    }
    return request();
  }

  return {
    push: (records) =>
      asOwner(() =>
        api.call(
          syncRoutes.push,
          { body: { records } },
          { timeoutMs: PUSH_MS },
        ),
      ),
    pull: (query) => asOwner(() => api.call(syncRoutes.pull, { query })),
    upload: (...file) => asOwner(() => uploadFile(...file)),
    download: (id) => asOwner(() => downloadFile(id)),
  };
}

async function downloadFile(id: string): Promise<FileSource> {
  const file = await api.download(fileRoutes.download, { params: { id } });
  // A Wi-Fi sign-in page answers 200 too.
  if (file.type.startsWith("text/")) {
    throw new AppError(0, "offline", "The file did not arrive");
  }
  return file;
}
