import type { About } from "@/shared/mentor/messages";
import { mentorRoutes } from "@/shared/mentor/routes";
import { examOf } from "@/shared/syllabus/syllabus";
import { ask, openChat } from "./support/chat";
import { button } from "./support/controls";
import { todaysTasks } from "./support/study";
import { expect, test } from "./support/test";

const chatAbout = (about: About) =>
  `/app/chat?about=${encodeURIComponent(JSON.stringify(about))}`;

test("a chat about a topic starts from it", async ({ page }) => {
  const topic = examOf("YKS").subjects[0]!.topics[0]!;
  const about = { type: "topic", topicId: topic.id };
  const student = await openChat(page, chatAbout(about));
  await button(page, "Teach me from the start").click();
  await expect(button(page, "Regenerate")).toBeVisible();
  expect(await student.call(mentorRoutes.threads)).toMatchObject([
    { about, preview: `${topic.name}: teach me from the start.` },
  ]);
});

test("threads are listed, found without Turkish letters, renamed and deleted", async ({
  page,
}) => {
  const student = await openChat(page, "/app/mentor");
  for (const question of ["Işık neden kırılır?", "İklim nedir?"]) {
    await button(page, "New chat").click();
    await ask(page, question);
    await expect(button(page, "Regenerate")).toBeVisible();
    await button(page, "Back").click();
  }
  const options = page.getByRole("button", { name: "Rename or delete" });
  await expect(options).toHaveCount(2);
  await page.getByRole("searchbox").fill("isik");
  await expect(options).toHaveAccessibleName(/Işık/);
  await page.getByRole("searchbox").fill("iklim");

  await options.click();
  await page.getByLabel("Chat name").fill(" ");
  await expect(page.getByText("Give the chat a name.")).toBeVisible();
  await page.getByLabel("Chat name").fill("Coğrafya");
  await button(page, "Rename").click();
  await expect(options).toHaveAccessibleName(/Coğrafya/);

  await options.click();
  await button(page, "Delete chat").click();
  await expect(page.getByText("Delete this chat?")).toBeVisible();
  await button(page, "Delete chat").click();
  await expect(page.getByText("No chat found")).toBeVisible();
  expect(await student.call(mentorRoutes.threads)).toMatchObject([
    { title: "Işık neden kırılır?" },
  ]);
});

test("a chat about a task with no topic names what the task covers", async ({
  page,
}) => {
  const covers = examOf("YKS").papers[0]!.id;
  await openChat(
    page,
    chatAbout({
      type: "task",
      topicId: null,
      kind: "practice",
      minutes: 165,
      covers,
    }),
  );
  await expect(
    page.getByText("TYT mock exam").filter({ visible: true }),
  ).toBeVisible();
  await button(page, "How do I go about it?").click();
  await expect(
    page.getByRole("heading", { name: "TYT: How do I" }),
  ).toBeVisible();
});

test("Back leads to where a chat was opened, and after a reload to the thread list", async ({
  page,
}) => {
  await openChat(page, "/");
  await page
    .getByRole("button", { name: "Ask the mentor about" })
    .first()
    .click();
  await ask(page, "Where do I start?");
  await expect(button(page, "Regenerate")).toBeVisible();
  await button(page, "Back").click();
  await expect(todaysTasks(page).first()).toBeVisible();

  await page.getByRole("tab", { name: "Mentor" }).click();
  for (const goBack of [
    () => page.goBack(),
    () => button(page, "Back").click(),
  ]) {
    await page.getByRole("button", { name: "Where do I start?" }).click();
    await expect(page).toHaveURL(/chat/);
    await page.reload();
    await expect(button(page, "Regenerate")).toBeVisible();
    await goBack();
    await expect(button(page, "New chat")).toBeVisible();
  }
});
