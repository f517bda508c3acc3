import AxeBuilder from "@axe-core/playwright";
import { mentorRoutes } from "@/shared/mentor/routes";
import { openAs } from "./support/accounts";
import { ask, composer, formula, openChat, unique } from "./support/chat";
import { button } from "./support/controls";
import { expect, goOffline, goOnline, test } from "./support/test";

const SOLUTION = `Leave $x$ alone.

### Step 1: Subtract
Take 3 from both sides.
$$2x=8$$

### Step 2: Divide
Halve both sides.

**Answer:** $x=4$`;

test("an answer streams in as step cards, and a chip asks for more", async ({
  page,
  model,
}) => {
  const question = unique("2x+3=11");
  await model.script({ match: question, text: SOLUTION, holdAfter: "$$2x=" });
  await openChat(page, "/app/mentor");
  await button(page, "New chat").click();
  await composer(page).fill(question);
  await composer(page).press("Shift+Enter");
  await expect(composer(page)).toHaveValue(`${question}\n`);
  await composer(page).press("Enter");

  await expect(button(page, "1 Subtract")).toBeVisible();
  await expect(page.getByText("Take 3")).toHaveText("Take 3 from both sides.");
  await expect(button(page, "2 Divide")).toBeHidden();
  await expect(page.getByRole("tab", { name: "Home" })).toBeHidden();
  await expect(composer(page)).toHaveValue("");

  await model.release(question);
  await expect(formula(page, "x=4")).toBeVisible();
  await button(page, "1 Subtract").click();
  await expect(formula(page, "2x=8")).toBeHidden();
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa"])
    .analyze();
  expect(violations).toEqual([]);

  const sent = page.waitForRequest("**/chat/messages");
  await button(page, "Explain it another way").click();
  expect((await sent).postDataJSON()).toMatchObject({ intent: "another_way" });
  await expect(button(page, "Add to notebook")).toHaveCount(2);
  await expect(button(page, "Full solution")).toBeInViewport();
});

test("a short screen follows quick answers to their end", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await openChat(page);
  await ask(page, unique("Solve it with me"));
  await button(page, "Full solution").click();
  await expect(page.getByText("ANSWER", { exact: true })).toBeAttached();
  await expect(button(page, "Regenerate")).toBeInViewport();
});

test("an answer can be stopped, retried, regenerated and reported", async ({
  page,
  model,
}) => {
  const question = unique("Why?");
  await model.script({
    match: question,
    text: "First try, unfinished",
    holdAfter: "First try",
  });
  await openChat(page);
  await ask(page, question);
  await expect(page.getByText("First try")).toBeVisible();
  await button(page, "Stop").click();
  await expect(page.getByText("You stopped this answer.")).toBeVisible();

  await model.script({ match: question, text: "Second try" });
  await button(page, "Retry").click();
  await expect(page.getByText("Second try")).toBeVisible();
  await model.script({ match: question, text: "Third try" });
  await button(page, "Regenerate").click();
  await expect(page.getByText(/ try/)).toHaveText("Third try");

  await button(page, "Copy or report").click();
  await button(page, "Report this answer").click();
  await page.getByRole("radio", { name: "Unclear" }).click();
  await button(page, "Send report").click();
  await expect(page.getByText("Reported. Thank you.")).toBeVisible();
  await page.reload();
  await button(page, "Copy or report").click();
  await expect(page.getByText("You reported this answer")).toBeVisible();
});

test("an answer goes on after a reload", async ({ page, model }) => {
  const question = unique("Go on");
  await model.script({
    match: question,
    text: SOLUTION,
    holdAfter: "both sides.",
  });
  await openChat(page);
  await ask(page, question);
  await expect(page.getByText("Take 3")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Take 3")).toBeVisible();
  await expect(button(page, "Stop")).toBeVisible();
  await model.release(question);
  await expect(formula(page, "x=4")).toBeVisible();
  await expect(button(page, "Regenerate")).toBeVisible();
  expect(await model.requests(question)).toHaveLength(1);
});

test("a dropped connection ends in Retry, and the whole answer comes with the connection", async ({
  page,
  model,
}) => {
  const question = unique("In a tunnel");
  await model.script({ match: question, text: "Half of it, and the rest." });
  await openChat(page);
  await page.route("**/chat/messages", async (route) => {
    const response = await route.fetch();
    await goOffline(page);
    await route.fulfill({
      response,
      body: 'event: chunk\ndata: {"text":"Half of it"}\n\n',
    });
  });
  await goOffline(page);
  await goOnline(page);
  await ask(page, question);
  await expect(page.getByText("The connection dropped")).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
  await expect(button(page, "Add to notebook")).toBeHidden();

  await goOnline(page);
  await expect(page.getByText("Half of it, and the rest.")).toBeVisible();
  await expect(button(page, "Retry")).toBeHidden();
  expect(await model.requests(question)).toHaveLength(1);
});

for (const end of ["cut", "length"] as const) {
  test(`an answer that stops midway (${end}) shows Retry, also after reopening`, async ({
    page,
    model,
  }) => {
    const question = unique("Yarım");
    await model.script({
      match: question,
      text: "1. adım: 3 çıkar\n2. adım: her iki tarafı",
      end,
    });
    await openChat(page);
    await ask(page, question);
    await expect(button(page, "Retry")).toBeVisible();
    await page.reload();
    await expect(page.getByText("her iki tarafı")).toBeVisible();
    await expect(button(page, "Retry")).toBeVisible();
    await expect(button(page, "Add to notebook")).toBeHidden();
  });
}

test("offline, sending says Needs connection, queues nothing and keeps the draft over a reload", async ({
  page,
}) => {
  const student = await openChat(page);
  await goOffline(page);
  await ask(page, "What is a derivative?");
  await expect(page.getByText("Needs connection")).toBeVisible();
  await expect(composer(page)).toHaveValue("What is a derivative?");

  await goOnline(page);
  await page.reload();
  await expect(composer(page)).toHaveValue("What is a derivative?");
  expect(await student.call(mentorRoutes.threads)).toEqual([]);
});

test("a question asked while the model loads is answered once it is ready", async ({
  page,
  model,
}) => {
  const question = unique("Too early");
  await model.script({ match: question, text: "Ready now." });
  await model.script({ match: question, status: 503, times: 1 });
  await page.route("**/chat/state", (route) =>
    route.fulfill({
      json: { status: "downloading", progress: 0.4, model: null, vision: null },
    }),
  );
  await openChat(page);
  await expect(page.getByText("The mentor is being set up: 40%")).toBeVisible();
  await ask(page, question);
  await expect(page.getByText("The mentor isn't ready yet.")).toBeVisible();
  await page.unroute("**/chat/state");
  await expect(page.getByText("Ready now.")).toBeVisible();
});

test("formulas are typeset inline and in a block, offline and in the notebook too", async ({
  page,
  model,
  newDevice,
}) => {
  const question = unique("Kökler");
  await model.script({
    match: question,
    text: "Kök \\(x=\\frac{3}{4}\\)\n\\[\nx^2+1\n\\]",
  });
  const student = await openChat(page);
  async function expectTypeset() {
    const line = page
      .getByText("Kök", { exact: true })
      .filter({ visible: true });
    await expect(line.getByRole("img", { name: "x=3/4" })).toBeVisible();
    await expect(formula(page, "x²+1").locator("path")).toBeVisible();
    await expect(page.locator("#root")).not.toContainText(/\\|frac/);
  }
  await ask(page, question);
  await expectTypeset();
  const address = new URL(page.url()).pathname;

  await button(page, "Add to notebook").click();
  await button(page, "New page").click();
  await button(page, "Open").click();
  await expect(composer(page)).toBeHidden();
  await expectTypeset();

  await page.route(/\/formulas$|\/chat\/threads/, (route) => route.abort());
  await page.goto(address);
  await expectTypeset();

  const neverTypeset = await newDevice();
  await neverTypeset.route("**/formulas", (route) => route.abort());
  await openAs(neverTypeset, student, address);
  await expect(neverTypeset.getByText("Kök x=3/4")).toHaveAttribute(
    "aria-busy",
    "false",
  );
});

test("prices stay text, and an answer loads no image and runs no HTML", async ({
  page,
  model,
}) => {
  const question = unique("Pens");
  await openChat(page);
  const picture = new URL("/tracker.png", page.url());
  const html = `<img src="${picture}">`;
  await model.script({
    match: question,
    text: `Pay $5 or $10.\n\n![A graph](${picture})\n\n${html}`,
  });
  const fetched: string[] = [];
  page.on("request", (request) => fetched.push(request.url()));
  await ask(page, question);
  for (const text of ["Pay $5 or $10.", "A graph", html]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  expect(fetched).not.toContain(picture.href);
});
