import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { FileFolder, FileSource } from "@/lib/files/types";
import { newId } from "@/lib/ids";

// iOS's image loader appends ".png" to a name that has no extension.
const formats = [
  { type: "image/jpeg", extension: ".jpg" },
  { type: "image/png", extension: ".png" },
  { type: "application/pdf", extension: ".pdf" },
] as const;

/** Where Expo's modules leave their own copies of photos and PDFs. */
const MODULE_CACHES = [
  "ImagePicker",
  "ImageManipulator",
  "DocumentPicker",
  "Print",
];

/** Files are found by id each time. No path is stored, because an update can move the documents folder. */
export function openFileFolder(userId: string): FileFolder {
  const folder = new Directory(Paths.document, "files", userId);

  function find(id: string): { file: File; type: string } | undefined {
    for (const { type, extension } of formats) {
      const file = new File(folder, id + extension);
      if (file.exists) return { file, type };
    }
    return undefined;
  }

  async function write(id: string, source: FileSource): Promise<void> {
    const { extension } =
      formats.find(({ type }) => type === source.type) ?? formats[0];
    folder.create({ intermediates: true, idempotent: true });
    // It gets its name only when whole, so that a crash or a full disk leaves no half picture.
    const partial = new File(Paths.cache, newId());
    try {
      if ("bytes" in source) partial.write(source.bytes);
      else await new File(source.uri).copy(partial);
    } catch (error) {
      if (partial.exists) partial.delete();
      throw error;
    }
    await partial.move(new File(folder, id + extension), { overwrite: true });
  }

  return {
    write,
    async read(id) {
      const found = find(id);
      return found ? { uri: found.file.uri, type: found.type } : null;
    },
    uri: async (id) => find(id)?.file.uri ?? null,
    bytes: async (id) => find(id)?.file.bytes() ?? null,
    remove: async (id) => find(id)?.file.delete(),
    ids: async () =>
      (folder.exists ? folder.list() : []).map(({ name }) =>
        name.slice(0, name.lastIndexOf(".")),
      ),
    async clear() {
      const leftovers = MODULE_CACHES.map(
        (name) => new Directory(Paths.cache, name),
      );
      for (const place of [folder, ...leftovers])
        if (place.exists) place.delete();
      await Image.clearDiskCache();
    },
  };
}
