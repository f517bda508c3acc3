import { randomUUID } from "node:crypto";
import type { FileChooser, Page } from "@playwright/test";
import sharp from "sharp";
import type { ModelControl } from "@/dev/model/scripted-model";
import { createStudent, openAs } from "./accounts";
import { button } from "./controls";

/** Tests share one model server, which picks a script by the question's text. */
export const unique = (text: string) => `${text} ${randomUUID().slice(0, 6)}`;

export const formula = (page: Page, name: string) =>
  page.getByRole("img", { name, exact: true });
export const composer = (page: Page) =>
  page.getByRole("textbox", { name: "Your question" });

export async function openChat(page: Page, path = "/app/chat") {
  const student = await createStudent({ premium: true });
  await openAs(page, student, path);
  return student;
}

export async function ask(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, "Send").click();
}

export async function attach(
  page: Page,
  source: "Gallery" | "PDF",
  file: Parameters<FileChooser["setFiles"]>[0],
) {
  await button(page, "Attach a photo or PDF").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, source).click();
  await (await chooser).setFiles(file);
}

export const fixture = (name: string) => `test/fixtures/pages/${name}`;

export async function imagesSent(model: ModelControl, question: string) {
  const [request] = await model.requests(question);
  const images = request!.messages.flatMap((message) => message.images);
  return Promise.all(
    images.map((uri) =>
      sharp(Buffer.from(uri.split(",")[1]!, "base64")).metadata(),
    ),
  );
}
