import { createRequire } from "node:module";
import { expect, test } from "vitest";
import app from "@/app.json" with { type: "json" };
import { syncLimits } from "@/shared/sync/envelope";

const PLUGIN = "./plugins/android-storage-size.cjs";

test("the Android build gives AsyncStorage room for all that an account may hold", async () => {
  expect(app.expo.plugins).toContain(PLUGIN);
  const config = createRequire(`${process.cwd()}/`)(PLUGIN)({ name: "app" });
  const key = "AsyncStorage_db_size_in_MB";
  const { modResults } = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults: [{ type: "property", key, value: "6" }],
  });
  expect(modResults).toMatchObject([{ key }]);
  expect(modResults[0].value * 1e6).toBeGreaterThan(syncLimits.accountBytes);
});
