import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import reference from "@/docs/openapi.json" with { type: "json" };
import { openApiDocument } from "@/scripts/build/openapi";
import { featureSettings } from "@/server/features";
import { settingsSchema } from "@/server/settings";
import { nameOf } from "@/test/support/route-examples";
import { startTestServer } from "@/test/support/server";

test("the API reference is up to date (npm run docs:api writes it)", () => {
  expect(reference).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});

test("the API reference has every route that the server has", async ({
  onTestFinished,
}) => {
  const { routes, stop } = await startTestServer();
  onTestFinished(stop);
  const documented = Object.entries(reference.paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(
        (method) =>
          `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`,
      ),
  );
  expect(documented.sort()).toEqual(routes.map(nameOf).sort());
});

test("every setting is in the docs", () => {
  const docs = readdirSync("docs")
    .filter((name) => name.endsWith(".md"))
    .map((name) => readFileSync(`docs/${name}`, "utf8"))
    .join();
  const names = [settingsSchema, ...featureSettings].flatMap(({ shape }) =>
    Object.keys(shape),
  );
  expect(names.filter((name) => !docs.includes(`\`${name}\``))).toEqual([]);
});
