import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import type { PickedMedia } from "@/lib/media/media";
import { deviceCopy } from "@/lib/store/device-copy";
import { Draft, type SavedDraft } from "@/lib/mentor/draft";
import type { Asked } from "@/lib/mentor/turns";
import { AppError } from "@/shared/api/error";
import { memoryAccount } from "@/test/support/device";

const offline = new AppError(0, "offline", "Offline");
const photo: PickedMedia = {
  kind: "image",
  uri: "file:///a.jpg",
  type: "image/jpeg",
  width: 3,
  height: 4,
};
const delivery = () => vi.fn(async (_asked: Asked) => {});

function device() {
  const copy = deviceCopy<SavedDraft>(memoryAccount().cache, "draft");
  const uploadNow = vi.fn(async (id: string) => ({
    id,
    type: "image" as const,
    pages: 1,
  }));
  const open = () =>
    new Draft({ copy, files: { uploadNow }, newId: randomUUID });
  async function restart() {
    const draft = open();
    await draft.restore();
    return draft;
  }
  return { draft: open(), open, uploadNow, restart };
}

test("a failed message comes back, and is the same message when sent again after a restart", async () => {
  const { draft, restart } = device();
  const deliver = delivery().mockRejectedValueOnce(offline);
  draft.write(" Türev nedir? ");
  await draft.send("thread", deliver);
  expect(draft.state.getState()).toMatchObject({
    text: "Türev nedir?",
    error: offline,
  });

  await (await restart()).send("thread", deliver);
  expect(deliver.mock.calls[1]).toEqual(deliver.mock.calls[0]);
  expect((await restart()).state.getState().text).toBe("");
});

test("an edited message is a new one", async () => {
  const { draft } = device();
  const deliver = delivery().mockRejectedValue(offline);
  for (const text of ["one", "two"]) {
    draft.write(text);
    await draft.send("thread", deliver);
  }
  expect(new Set(deliver.mock.calls.map(([{ id }]) => id)).size).toBe(2);
});

test("a message that did arrive leaves the draft", async () => {
  const { draft } = device();
  const deliver = delivery().mockRejectedValue(offline);
  draft.write("one");
  await draft.send("thread", deliver);
  draft.dropIfAmong([{ id: "another" }]);
  expect(draft.state.getState().text).toBe("one");
  draft.dropIfAmong(deliver.mock.calls[0]!);
  expect(draft.state.getState().text).toBe("");
});

test("two presses send once, and what is typed during a failing send is kept too", async () => {
  const { draft } = device();
  const deliver = delivery().mockRejectedValue(offline);
  draft.write("one");
  const first = draft.send("thread", deliver);
  draft.write("two");
  await Promise.all([first, draft.send("thread", deliver)]);
  expect(deliver).toHaveBeenCalledOnce();
  expect(draft.state.getState().text).toBe("one\ntwo");
});

test("a message never goes without its photo, whose upload is tried again", async () => {
  const { draft, uploadNow } = device();
  const deliver = delivery();
  uploadNow.mockRejectedValueOnce(offline);
  draft.write("this one");
  draft.attach(photo);
  await draft.send("thread", deliver);
  expect(deliver).not.toHaveBeenCalled();

  await draft.send("thread", deliver);
  expect(deliver.mock.calls).toMatchObject([
    [{ text: "this one", attachment: { type: "image" } }],
  ]);
});

test("a photo removed while it uploads stays removed", async () => {
  const { draft, uploadNow } = device();
  draft.attach(photo);
  draft.setAttachment(null);
  await uploadNow.mock.results[0]!.value;
  expect(draft.state.getState()).toMatchObject({
    attachment: null,
    upload: null,
  });
});

test("too long a message is refused whole, not cut", async () => {
  const { draft } = device();
  const text = "a".repeat(8001);
  draft.write(text);
  await draft.send("thread", delivery());
  expect(draft.state.getState()).toMatchObject({
    text,
    error: { code: "message_too_long" },
  });
});

test("attaching a page before the saved text is read loses neither", async () => {
  const { draft, open, restart } = device();
  draft.write("Neden B değil?");
  await restart();
  const reopened = open();
  const restoring = reopened.restore();
  reopened.setAttachment({
    fileId: "page",
    type: "image",
    pages: 1,
    pick: null,
  });
  await restoring;
  expect((await restart()).state.getState()).toMatchObject({
    text: "Neden B değil?",
    attachment: { fileId: "page" },
  });
});
