import {
  createStudent,
  openAsNewStudent,
  serverUrl,
  signIn,
} from "./support/accounts";
import { openTab, press } from "./support/controls";
import { expect, test } from "./support/test";

test("Back and Forward retrace every step, and the browser's tab names the screen", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await expect(page).toHaveTitle("Today · Sorudaş");
  for (const tab of ["Topics", "Notebook", "Topics", "Home"])
    await openTab(page, tab);
  await press(page, /Mock Exams/);
  await expect(page).toHaveTitle("Mock Exams · Sorudaş");

  for (const title of ["Today", "Topics", "Notebook", "Topics", "Today"]) {
    await page.goBack();
    await expect(page).toHaveTitle(`${title} · Sorudaş`);
    await expect(
      page.getByRole("heading", { name: title, exact: true }),
    ).toBeVisible();
  }
  await page.goForward();
  await expect(page).toHaveURL(/\/app\/topics$/);
});

test("a link opened while signed out leads to its screen after sign-in", async ({
  page,
}) => {
  const { user } = await createStudent();
  await page.goto(`${serverUrl()}/app/notebook?show=pages`);
  await signIn(page, user.email);
  await expect(page.getByRole("radio", { name: "Pages" })).toBeChecked();
});
