import { expect, type Page } from "@playwright/test";

export const todaysTasks = (page: Page) =>
  page.getByRole("group", { name: "Today's tasks" }).getByRole("checkbox");

export const streak = (page: Page, days: number) =>
  page.getByRole("img", { name: `Streak: ${days}`, exact: true });

export async function todaysMinutes(page: Page): Promise<number> {
  await expect(todaysTasks(page).first()).toBeVisible();
  const labels = await todaysTasks(page)
    .getByText(/^\d+ min$/)
    .allTextContents();
  return labels.reduce((total, label) => total + parseInt(label), 0);
}
