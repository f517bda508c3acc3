import { eq } from "drizzle-orm";
import sharp from "sharp";
import { afterAll, expect, test, vi } from "vitest";
import { files } from "@/drizzle/schema/files";
import { findFile } from "@/server/files/store";
import { fileIdsInRecords } from "@/server/sync/read";
import {
  httpTransport,
  memoryAccount,
  memoryFolder,
  MemoryStorage,
  offline,
} from "@/test/support/device";
import {
  sampleCrop,
  sampleMistake,
  samplePage,
} from "@/test/support/sample-records";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

const DAY = 86_400_000;
const create = {
  width: 60,
  height: 40,
  channels: 3,
  background: "white",
} as const;
const photo = {
  bytes: await sharp({ create }).jpeg().toBuffer(),
  type: "image/jpeg",
};

async function phone() {
  const student = await server.student();
  const time = { ahead: 0 };
  const device = {
    storage: new MemoryStorage(),
    folder: memoryFolder(),
    transport: httpTransport(student),
    now: () => Date.now() + time.ahead,
  };
  return {
    ...device,
    student,
    time,
    account: memoryAccount(device),
    restart: () => memoryAccount(device),
    isOnServer: async (id: string) =>
      (await findFile(server.db, student.user.id, id)) !== null,
  };
}

test("a file saved offline waits through a restart, goes up, and comes down once on another device", async () => {
  const { account, restart, transport } = await phone();
  vi.spyOn(transport, "upload").mockImplementationOnce(offline);
  await account.files.save("crop", photo);
  await account.sync.run();
  expect(account.status.getState()).toMatchObject({
    phase: "offline",
    pending: 1,
  });

  const restarted = restart();
  await restarted.sync.run();
  expect(restarted.status.getState()).toMatchObject({
    phase: "idle",
    pending: 0,
  });

  const download = vi.spyOn(transport, "download");
  const other = memoryAccount({ transport }).files;
  const [bytes] = await Promise.all([other.bytes("crop"), other.uri("crop")]);
  await other.uri("crop");
  expect(await sharp(bytes).metadata()).toMatchObject({
    width: 60,
    height: 40,
  });
  expect(download).toHaveBeenCalledOnce();
});

test("a refused file stays on the device, is shown, and holds up no other", async () => {
  const { account, folder, transport, isOnServer } = await phone();
  await account.files.save("bad", {
    bytes: Buffer.from("not a photo"),
    type: "image/jpeg",
  });
  await account.files.save("good", photo);
  await account.sync.run();
  expect(account.status.getState().refused).toEqual([
    { kind: "file", id: "bad", code: "file_unsupported" },
  ]);
  expect(await isOnServer("good")).toBe(true);
  expect(await folder.ids()).toContain("bad");
  const upload = vi.spyOn(transport, "upload");
  await expect(account.files.ensureUploaded("bad")).rejects.toMatchObject({
    code: "file_unsupported",
  });
  expect(upload).not.toHaveBeenCalled();
});

test("a file that is needed now is uploaded once, however many ask", async () => {
  const { account, transport, isOnServer } = await phone();
  const upload = vi.spyOn(transport, "upload");
  await account.files.save("page", photo);
  await Promise.all([
    account.files.ensureUploaded("page"),
    account.files.ensureUploaded("page"),
  ]);
  expect(await isOnServer("page")).toBe(true);
  await account.sync.run();
  expect(upload).toHaveBeenCalledOnce();
});

test("a chat attachment that cannot be sent is neither queued nor kept", async () => {
  const { account, transport, folder, isOnServer } = await phone();
  vi.spyOn(transport, "upload").mockImplementationOnce(offline);
  await expect(
    account.files.uploadNow("question", photo),
  ).rejects.toMatchObject({ code: "offline" });
  await account.sync.run();
  expect(await isOnServer("question")).toBe(false);
  expect(await folder.ids()).toEqual([]);
});

test("the server knows which files records name, until those records are deleted", async () => {
  const { account, student } = await phone();
  const inUse = async () => {
    await account.sync.run();
    return (await fileIdsInRecords(server.db, student.user.id)).sort();
  };
  await account.store.write([
    {
      kind: "notebookPage",
      id: "p",
      fields: {
        ...samplePage,
        imageFileId: "image",
        pdf: { fileId: "pdf", page: 1 },
      },
    },
    { kind: "mistakeCrop", id: "m", fields: sampleCrop("crop") },
    { kind: "mistakeItem", id: "m", fields: sampleMistake("", "given") },
  ]);
  expect(await inUse()).toEqual(["crop", "given", "image", "pdf"]);
  await account.store.remove("notebookPage", "p");
  expect(await inUse()).toEqual(["crop", "given"]);
});

test("a file that the server freed is sent again when a record names it once more", async () => {
  const { account, student, isOnServer } = await phone();
  await account.files.save("crop", photo);
  await account.sync.run();
  await server.db.delete(files).where(eq(files.userId, student.user.id));
  await account.store.put("mistakeCrop", "m", sampleCrop("crop"));
  await account.sync.run();
  expect(await isOnServer("crop")).toBe(true);
});

test("the device lets go of a file unused for a week, but not of one in use or not yet uploaded", async () => {
  const { account, folder, time } = await phone();
  for (const id of ["used", "unused", "restored"])
    await account.files.save(id, photo);
  await account.store.put("mistakeCrop", "a", sampleCrop("used"));
  await account.sync.run();
  await account.files.save("unsent", photo);
  await account.tidyFiles();
  time.ahead = 6 * DAY;
  await account.tidyFiles();
  expect(await folder.ids()).toHaveLength(4);

  await account.store.put("mistakeCrop", "b", sampleCrop("restored"));
  time.ahead = 8 * DAY;
  await account.tidyFiles();
  expect(await folder.ids()).toEqual(["used", "restored", "unsent"]);
});
