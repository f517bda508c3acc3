import { defineConfig } from "vitest/config";
import base from "../../vitest.config.ts";

export default defineConfig({
  resolve: base.resolve,
  test: { include: ["test/model/*.test.ts"], testTimeout: 900_000 },
});
