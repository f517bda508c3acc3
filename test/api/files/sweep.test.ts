import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdtemp, rmdir, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { files } from "@/drizzle/schema/files";
import { sweepFiles } from "@/server/files/sweep";
import { straightPageId } from "@/server/pages/file-ids";
import { mentorRoutes } from "@/shared/mentor/routes";
import { httpTransport, memoryAccount } from "@/test/support/device";
import { pageFixture, upload } from "@/test/support/files";
import { sampleCrop, samplePage } from "@/test/support/sample-records";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
afterAll(async () => {
  await server.stop();
  await model.close();
});

async function filesAfter(days: number): Promise<Set<string>> {
  await sweepFiles(server.db, new Date(Date.now() + days * 86_400_000));
  const rows = await server.db.select({ id: files.id }).from(files);
  return new Set(rows.map(({ id }) => id));
}

test("a file goes only when nothing named it at two checks a month apart", async () => {
  const student = await server.premiumStudent();
  const kept = ["photo", straightPageId("photo"), "crop", "asked", "late"];
  for (const id of [...kept, "deleted", "stray"]) {
    await upload(student, pageFixture("two-columns.pdf"), id);
  }
  const { store, sync } = memoryAccount({ transport: httpTransport(student) });
  await store.put("notebookPage", "a", { ...samplePage, imageFileId: "photo" });
  await store.put("notebookPage", "b", {
    ...samplePage,
    imageFileId: "deleted",
  });
  await store.put("mistakeCrop", "b~1", sampleCrop("crop"));
  await sync.run();
  const body = {
    id: randomUUID(),
    threadId: randomUUID(),
    text: "Bu soru?",
    fileId: "asked",
  };
  await (await student.open(mentorRoutes.ask, { body })).text();

  expect(await filesAfter(31)).toEqual(new Set([...kept, "deleted", "stray"]));
  expect(await filesAfter(32)).toContain("stray");

  await store.put("notebookPage", "c", { ...samplePage, imageFileId: "late" });
  await store.remove("notebookPage", "b");
  await sync.run();
  expect(await filesAfter(62)).toEqual(new Set([...kept, "deleted"]));
  expect(await filesAfter(93)).toEqual(new Set(kept));
});

test("an upload that a crash left behind is removed after an hour", async () => {
  const [left, arriving] = await Promise.all(
    [1, 2].map(() => mkdtemp(join(tmpdir(), "sorudas-upload-"))),
  );
  const earlier = new Date(Date.now() - 2 * 3_600_000);
  await utimes(left, earlier, earlier);
  await server.sweep(new Date());
  expect([left, arriving].map(existsSync)).toEqual([false, true]);
  await rmdir(arriving);
});
