import { expect, type Page } from "@playwright/test";
import { createApiClient } from "@/dev/api-client";
import { samplePassword } from "@/dev/samples/accounts";
import * as en from "@/locales/en";
import * as tr from "@/locales/tr";
import { authRoutes } from "@/shared/auth/routes";
import { mentorRoutes } from "@/shared/mentor/routes";
import type { Kind } from "@/shared/sync/kinds";
import { httpTransport, memoryAccount } from "@/test/support/device";
import {
  createAccount,
  newEmail,
  openAs,
  openAsNewStudent,
  PASSWORD,
  serverUrl,
} from "./accounts";
import { press } from "./controls";

const anyone = () => createApiClient(serverUrl());
const sample = (email: string) =>
  anyone().call(authRoutes.signIn, {
    body: { email, password: samplePassword },
  });

export async function settle(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(
    page.locator("[aria-busy=true]:not([inert] *):visible"),
  ).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      [...document.images].map((image) => image.decode()),
    );
  });
}

/** Opens every screen in turn, full and empty, and yields its name. The sample accounts must exist. */
export async function* tour(page: Page, language: "tr" | "en") {
  const text = { tr, en }[language];
  const elif = await sample("elif@example.com");
  const client = createApiClient(serverUrl(), elif.token);
  const device = memoryAccount({ transport: httpTransport(client) });
  await device.sync.run();
  const idOf = async (kind: Kind) => (await device.store.list(kind)).at(-1)!.id;
  const [mock, mistake, paper] = await Promise.all(
    (["mockExam", "mistakeItem", "notebookPage"] as const).map(idOf),
  );
  const [thread] = await client.call(mentorRoutes.threads);

  async function* visit(paths: Record<string, string>) {
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(`${serverUrl()}/app/${path}`);
      yield name;
    }
  }

  yield* visit({
    "sign-in": "sign-in",
    "forgot-password": "forgot-password",
    "new-password": "new-password#token=unused",
    privacy: "privacy",
  });
  await openAs(
    page,
    await anyone().call(authRoutes.signUp, {
      body: { email: newEmail(), password: PASSWORD },
    }),
  );
  yield "role";
  await press(page, text.common.actions.continue);
  await page.waitForURL(/onboarding/);
  yield "onboarding";

  await openAs(page, elif);
  yield "home";
  yield* visit({
    topics: "topics",
    plan: "plan",
    exam: "exam",
    threads: "mentor",
    "new-chat": "chat",
    chat: `chat/${thread!.id}`,
    mistakes: "notebook",
    pages: "notebook?show=pages",
    page: `pages/${paper}`,
    mistake: `mistakes/${mistake}`,
    picture: `mistakes/${mistake}/picture`,
    "solve-again": "solve",
    mocks: "mocks",
    "edit-mock": `mocks/${mock}/edit`,
    analysis: `mocks/${mock}`,
    profile: "profile",
    premium: "premium",
    "parent-access": "parent-access",
  });

  await openAsNewStudent(page, { examType: "LGS" }, "/app/mentor");
  yield "paywall";
  yield* visit({
    "no-mistakes": "notebook",
    "no-pages": "notebook?show=pages",
    "no-mocks": "mocks",
  });

  await openAs(page, await sample("veli@example.com"));
  yield "parent-panel";
  yield* visit({ "parent-profile": "profile" });
  await openAs(page, await createAccount("parent"));
  yield "no-student";
}
