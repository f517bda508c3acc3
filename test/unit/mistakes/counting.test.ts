import { describe, expect, test, vi } from "vitest";
import { removeMistakes } from "@/lib/mistakes/edit";
import { appWithReadPage, openApp } from "./open-app";
import { attemptOf } from "./support";

describe("the saved counts", () => {
  test("follow attempts, deletion and its undoing", async () => {
    const app = await appWithReadPage();
    await app.add("p~q0", "p~q2");
    const attempt = attemptOf("p~q0", "2027-01-09", true);
    await app.store.put("mistakeAttempt", attempt.id, attempt);
    await app.catchUp();
    const counted = {
      dueByDay: { "2027-01-02": 1 },
      solvedByDay: { "2027-01-09": 1 },
      openByTopic: { paragraph: 1 },
    };
    expect(await app.summary()).toEqual(counted);

    const restore = await removeMistakes(app.store, await app.mistakes());
    await app.catchUp();
    expect(await app.summary()).toEqual({
      dueByDay: {},
      solvedByDay: {},
      openByTopic: {},
    });

    restore();
    await app.catchUp();
    expect(await app.summary()).toEqual(counted);
  });

  test("spare a later start from reading any mistake, and a change from reading other pages", async () => {
    const earlier = await appWithReadPage();
    await earlier.add("p~q0");
    await earlier.catchUp();

    const app = openApp(earlier.device);
    const scan = vi.spyOn(app.device.storage, "scan");
    const mistakesRead = () =>
      scan.mock.calls.flat().filter((prefix) => prefix.includes("mistake"));
    await app.catchUp();
    expect((await app.summary()).openByTopic).toEqual({ paragraph: 1 });
    expect(mistakesRead()).toEqual([]);

    await app.add("p~q1");
    await app.catchUp();
    expect((await app.summary()).openByTopic).toEqual({ paragraph: 2 });
    expect(mistakesRead().filter((prefix) => !prefix.includes("/p"))).toEqual(
      [],
    );
  });
});
