import dayjs from "dayjs";
import { afterAll, expect, test } from "vitest";
import { networkOf } from "@/server/limits/network";
import { spend } from "@/server/limits/rate";
import { authRoutes } from "@/shared/auth/routes";
import {
  startTestServer,
  testPassword,
  type TestServer,
} from "@/test/support/server";

const server = await startTestServer({ TRUSTED_PROXIES: "1" });
afterAll(server.stop);

function signIn(
  email: string,
  password: string,
  network: string,
  through: TestServer = server,
) {
  return through.anyone.open(
    authRoutes.signIn,
    { body: { email, password } },
    { headers: { "x-forwarded-for": network } },
  );
}

async function statuses(
  count: number,
  send: (index: number) => Promise<Response>,
) {
  const tally: Record<number, number> = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index)),
  )) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

test("a class of 40 behind one address signs up, mistypes and signs in", async () => {
  const pupils = await Promise.all(
    Array.from({ length: 40 }, () => server.student()),
  );
  const everyone = (password: string) =>
    statuses(40, (index) =>
      signIn(pupils[index]!.user.email, password, "192.0.2.1"),
    );
  expect(await everyone("a slip")).toEqual({ 401: 40 });
  expect(await everyone(testPassword)).toEqual({ 200: 40 });
});

test("ten wrong passwords, even at once, close an account to that network only", async () => {
  const { email } = (await server.student()).user;
  expect(
    await statuses(25, (index) => signIn(email, `wrong ${index}`, "192.0.2.2")),
  ).toEqual({ 401: 10, 429: 15 });

  const refused = await signIn(email, testPassword, "192.0.2.2");
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(600);
  expect((await signIn(email, testPassword, "192.0.2.3")).status).toBe(200);
});

test("right passwords are not counted against the account", async () => {
  const { email } = (await server.student()).user;
  for (let visit = 0; visit < 12; visit++)
    expect((await signIn(email, testPassword, "192.0.2.4")).status).toBe(200);
});

test("without a trusted proxy, X-Forwarded-For is ignored", async ({
  onTestFinished,
}) => {
  const direct = await server.startTwin({ TRUSTED_PROXIES: "0" });
  onTestFinished(direct.stop);
  expect(
    await statuses(12, (index) =>
      signIn("someone@example.com", "wrong", `192.0.2.${index}`, direct),
    ),
  ).toEqual({ 401: 10, 429: 2 });
});

test("a rate starts afresh when its window closes", async () => {
  const opened = dayjs();
  const spendAfter = (minutes: number) =>
    spend(
      server.db,
      { name: "once", max: 1, minutes: 10 },
      "key",
      opened.add(minutes, "minute").toDate(),
    );
  await spendAfter(0);
  await expect(spendAfter(9)).rejects.toMatchObject({
    code: "rate_limited",
    seconds: 60,
  });
  await spendAfter(10);
  await expect(spendAfter(11)).rejects.toMatchObject({ seconds: 540 });
});

test("an IPv6 line is one network, and an IPv4 address is the same in either spelling", () => {
  const network = (ip: string) => networkOf({ ip });
  expect(network("2001:db8:0:1::1")).toBe(network("2001:DB8:0:1:ffff::2"));
  expect(network("2001:db8:0:1::1")).not.toBe(network("2001:db8:0:2::1"));
  expect(network("::ffff:192.0.2.1")).toBe("192.0.2.1");
});
