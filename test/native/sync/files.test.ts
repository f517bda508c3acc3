import { afterEach, expect, jest, test } from "@jest/globals";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { openFileFolder } from "@/lib/files/file-folder";
import { uploadFile } from "@/lib/files/upload";
import { memoryAccount } from "@/test/support/device";

jest.mock("@/lib/network/connection", () => ({ isOnline: () => true }));

const photo = { bytes: new Uint8Array([1, 2, 3]), type: "image/jpeg" };

function launch() {
  return memoryAccount({ folder: openFileFolder("ayse") });
}

function serverAnswers(status: number, body: string) {
  return jest
    .spyOn(File.prototype, "upload")
    .mockImplementation(async (_url, options) => {
      options?.onProgress?.({ bytesSent: 1, totalBytes: 4 });
      return { status, body, headers: {} };
    });
}

afterEach(async () => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  await launch().wipe();
});

test("three saved pictures show offline after an update has moved the documents folder", async () => {
  const ids = ["a", "b", "c"];
  for (const id of ids) await launch().files.save(id, photo);

  const moved = new Directory("file:///mock/updated-app/");
  moved.create({ intermediates: true });
  await new Directory(Paths.document, "files").move(moved);
  jest.spyOn(Paths, "document", "get").mockReturnValue(moved);

  for (const id of ids) {
    const uri = await launch().files.uri(id);
    expect(uri).toContain("updated-app");
    expect(await new File(uri).bytes()).toEqual(photo.bytes);
  }
});

test("a picked file is copied under the extension of its type, so it outlives the picker's cache", async () => {
  const picked = new File(Paths.cache, "picked");
  picked.write(photo.bytes);
  const folder = openFileFolder("ayse");
  await folder.write("page.1", { uri: picked.uri, type: "image/png" });
  picked.delete();
  expect(await folder.uri("page.1")).toMatch(/\/ayse\/page\.1\.png$/);
  expect(await folder.bytes("page.1")).toEqual(photo.bytes);
  expect(await folder.ids()).toEqual(["page.1"]);
  expect(await openFileFolder("burak").uri("page.1")).toBeNull();
  await folder.remove("page.1");
  expect(await folder.ids()).toEqual([]);
});

test("a write that runs out of room leaves no half picture", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (
    this: File,
  ) {
    this.create();
    throw new Error("write failed: ENOSPC (No space left on device)");
  });
  await expect(launch().files.save("a", photo)).rejects.toMatchObject({
    code: "device_full",
  });
  expect(await openFileFolder("ayse").ids()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});

test("an upload is a multipart form with the file's id, and reports its progress", async () => {
  const reply = { id: "a", type: "image", pages: 1 };
  const upload = serverAnswers(200, JSON.stringify(reply));
  const onProgress = jest.fn();
  expect(await uploadFile("a", photo, { onProgress })).toEqual(reply);
  expect(upload).toHaveBeenCalledWith(
    expect.stringMatching(/\/files$/),
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: { id: "a" },
    }),
  );
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  [415, '{"error":{"code":"file_unsupported"}}', "file_unsupported"],
  [200, "<h1>Sign in to the school's Wi-Fi</h1>", "offline"],
])("an upload answered with %i %s fails as %s", async (status, body, code) => {
  serverAnswers(status, body);
  await expect(uploadFile("a", photo)).rejects.toMatchObject({ code });
});

test("an upload that stops moving times out, and one that is stopped is cancelled", async () => {
  jest.useFakeTimers();
  jest
    .spyOn(File.prototype, "upload")
    .mockImplementation(
      (_url, options) =>
        new Promise((_resolve, reject) =>
          options?.signal?.addEventListener("abort", reject),
        ),
    );
  const stop = new AbortController();
  const results = Promise.allSettled([
    uploadFile("a", photo),
    uploadFile("b", photo, { signal: stop.signal }),
  ]);
  stop.abort();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await results).toMatchObject([
    { reason: { code: "timeout" } },
    { reason: { code: "cancelled" } },
  ]);
});

test("wiping an account also removes the picker's own copy of a photo", async () => {
  const original = new File(Paths.cache, "ImagePicker", "original.jpg");
  original.create({ intermediates: true });
  await launch().wipe();
  expect(original.exists).toBe(false);
});
