import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";
import { accountAt, createApiClient } from "@/dev/api-client";
import { startInMemory } from "@/dev/memory-server";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { createSampleAccounts, samplePassword } from "@/dev/samples/accounts";
import { authRoutes } from "@/shared/auth/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { syncRoutes } from "@/shared/sync/routes";

test.each([
  [{ NODE_ENV: "production" }, "Refusing NODE_ENV=production"],
  [{ HOST: "0.0.0.0" }, "Refusing HOST=0.0.0.0"],
] as const)("the trial refuses %o", (settings, message) => {
  // The bad port means that nothing would listen even if the refusal were missing.
  const env = { ...process.env, PORT: "none", ...settings };
  const { status, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/trial.ts"],
    { env, encoding: "utf8" },
  );
  expect([status, stderr]).toEqual([1, expect.stringContaining(message)]);
});

test("the demo's accounts sign in and have their history", async ({
  onTestFinished,
}) => {
  const model = await startScriptedModel();
  onTestFinished(model.close);
  const { url, stop } = await startInMemory({
    env: { PORT: "0", MENTOR_URL: model.url, LOG_LEVEL: "error" },
  });
  onTestFinished(stop);
  await createSampleAccounts(url, new Date());
  const signIn = async (email: string) =>
    accountAt(
      url,
      await createApiClient(url).call(authRoutes.signIn, {
        body: { email, password: samplePassword },
      }),
    );

  const { records } = await (
    await signIn("elif@example.com")
  ).call(syncRoutes.pull, { query: { after: 0 } });
  const count = (wanted: string) =>
    records.filter(({ kind }) => kind === wanted).length;
  expect(["studyLog", "mockExam", "mistakeItem"].map(count)).toEqual([
    12, 5, 4,
  ]);
  expect(
    await (await signIn("veli@example.com")).call(parentRoutes.panel),
  ).toHaveLength(2);
});
