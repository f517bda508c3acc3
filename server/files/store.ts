import { and, eq, type SQL, sum } from "drizzle-orm";
import { files } from "@/drizzle/schema/files";
import type { Database } from "@/server/database/database";
import type { NewFile } from "@/server/files/new-file";
import { AppError } from "@/shared/api/error";
import { fileError } from "@/shared/files/errors";
import { fileLimits, type UploadedFile } from "@/shared/files/routes";

export interface StoredFile extends UploadedFile {
  width: number;
  height: number;
}

type FileContent = Pick<
  typeof files.$inferSelect,
  "type" | "content" | "words"
>;

export function isFile(userId: string, id: string): SQL | undefined {
  return and(eq(files.userId, userId), eq(files.id, id));
}

function found<Row>(row: Row | null | undefined): Row {
  if (!row) throw new AppError(404, "not_found", "There is no such file.");
  return row;
}

export async function findFile(
  db: Database,
  userId: string,
  fileId: string,
): Promise<StoredFile | null> {
  const { id, type, pages, width, height } = files;
  const [file] = await db
    .select({ id, type, pages, width, height })
    .from(files)
    .where(isFile(userId, fileId));
  return file ?? null;
}

export async function requireFile(
  db: Database,
  userId: string,
  fileId: string,
): Promise<StoredFile> {
  return found(await findFile(db, userId, fileId));
}

export function requirePage({ pages }: StoredFile, page: number): void {
  if (page > pages) {
    throw new AppError(400, "invalid_input", `The file has no page ${page}.`);
  }
}

export async function readFileContent(
  db: Database,
  userId: string,
  fileId: string,
): Promise<FileContent> {
  const { type, content, words } = files;
  const [file] = await db
    .select({ type, content, words })
    .from(files)
    .where(isFile(userId, fileId));
  return found(file);
}

/** The first file under an id stays, so a file never changes once it is stored. */
export async function saveFile(
  db: Database,
  userId: string,
  id: string,
  file: NewFile,
): Promise<StoredFile> {
  const size = file.content.length;
  const [account] = await db
    .select({ used: sum(files.size).mapWith(Number) })
    .from(files)
    .where(eq(files.userId, userId));
  if ((account?.used ?? 0) + size > fileLimits.accountBytes) {
    throw fileError("storage_full");
  }
  await db
    .insert(files)
    .values({ ...file, userId, id, size, content: Buffer.from(file.content) })
    .onConflictDoNothing();
  return requireFile(db, userId, id);
}
