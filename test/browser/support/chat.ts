import { randomUUID } from "node:crypto";
import type { FileChooser, Page } from "@playwright/test";
import { createStudent, openAs } from "./accounts";

/** Tests share one model server, which picks a script by the question's text. */
export const unique = (text: string) => `${text} ${randomUUID().slice(0, 6)}`;

export const button = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true });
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
