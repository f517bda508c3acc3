import type { Locator, Page } from "@playwright/test";

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });

export const radio = (within: Page | Locator, name: string) =>
  within.getByRole("radio", { name, exact: true });

export const press = (within: Page | Locator, name: string | RegExp) =>
  button(within, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name }).click();
