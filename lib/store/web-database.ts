import { type DBSchema, type IDBPDatabase, openDB } from "idb";

interface AccountSchema extends DBSchema {
  values: { key: string; value: string };
  /** Bytes and not Blobs, which Safari's private windows cannot store. */
  files: { key: string; value: { bytes: ArrayBuffer; type: string } };
}
type AccountDatabase = IDBPDatabase<AccountSchema>;

/** Connects when first needed, and again after the browser has dropped the connection. */
export function accountDatabase(
  userId: string,
): () => Promise<AccountDatabase> {
  let connection: Promise<AccountDatabase> | undefined;
  const forget = (): void => {
    connection = undefined;
  };

  return () => {
    if (!connection) {
      connection = openDB<AccountSchema>(`sorudas-${userId}`, 1, {
        upgrade(database) {
          database.createObjectStore("values");
          database.createObjectStore("files");
        },
        terminated: forget,
      });
      connection.catch(forget);
    }
    return connection;
  };
}
