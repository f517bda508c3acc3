import { expect, jest, test } from "@jest/globals";
import { api } from "@/lib/api/client";
import { fileRoutes } from "@/shared/files/routes";
import { syncRoutes } from "@/shared/sync/routes";

jest.useFakeTimers();

test.each([
  ["a reply", () => api.call(syncRoutes.pull, { query: { after: 0 } })],
  ["a file", () => api.download(fileRoutes.download, { params: { id: "a" } })],
])("%s whose body never settles ends in a timeout", async (_, request) => {
  const never = () => new Promise(() => {});
  globalThis.fetch = async () => ({
    ok: true,
    json: never,
    arrayBuffer: never,
  });
  const failure = jest.fn();
  request().catch(failure);
  await jest.advanceTimersByTimeAsync(61_000);
  expect(failure.mock.lastCall?.[0]).toHaveProperty("code", "timeout");
});
