import { once } from "node:events";
import type { AddressInfo } from "node:net";
import dayjs from "dayjs";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test, vi } from "vitest";
import { startMailbox } from "@/dev/mail/mailbox";
import { issueResetToken } from "@/server/auth/password-reset";
import { authRoutes } from "@/shared/auth/routes";
import type { Language } from "@/shared/text/language";
import { startTestServer, testPassword } from "@/test/support/server";

const mailbox = await startMailbox();
const server = await startTestServer({
  SMTP_URL: mailbox.smtpUrl,
  PUBLIC_URL: "https://sorudas.example/",
});
afterAll(() => server.stop().finally(mailbox.close));

const patience = { timeout: 20_000 };
const newPassword = "a brand new password";
const reset = (token: string, password = newPassword) =>
  server.anyone.call(authRoutes.reset, { body: { token, password } });
const signIn = (email: string, password: string) =>
  server.anyone.open(authRoutes.signIn, { body: { email, password } });

async function askForLink(email: string, language?: Language) {
  const before = mailbox.messages(email).length;
  await server.anyone.call(authRoutes.forgot, { body: { email, language } });
  await vi.waitUntil(() => mailbox.messages(email).length > before, patience);
  const mail = mailbox.messages(email)[0]!;
  return { ...mail, token: mail.link!.split("#token=")[1]! };
}

test("the mailed link sets a new password, signs in and ends the other sessions", async () => {
  const student = await server.student();
  const { email } = student.user;
  const { link, token } = await askForLink(email);
  expect(link).toMatch(
    /^https:\/\/sorudas\.example\/app\/new-password#token=[\w-]{43}$/,
  );

  const session = await reset(token);
  expect(await server.as(session).call(authRoutes.me)).toEqual(student.user);
  expect((await student.open(authRoutes.me)).status).toBe(401);
  expect((await signIn(email, testPassword)).status).toBe(401);
  expect((await signIn(email, newPassword)).status).toBe(200);
});

test("the mail is Turkish unless English is asked for", async () => {
  const { email } = (await server.student()).user;
  expect(await askForLink(email)).toMatchObject({
    subject: "Sorudaş şifreni yenile",
    text: expect.stringContaining("30 dakika geçerli"),
  });
  expect((await askForLink(email, "en")).subject).toBe(
    "Reset your Sorudaş password",
  );
});

test("a link works once, even when two uses race, and takes older links with it", async () => {
  const { email } = (await server.student()).user;
  const [older, newer] = [await askForLink(email), await askForLink(email)];
  const results = await Promise.allSettled([
    reset(newer.token),
    reset(newer.token),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);
  await expect(reset(older.token)).rejects.toMatchObject({
    status: 400,
    code: "reset_invalid",
  });
});

test("a link expires after 30 minutes", async () => {
  const { email } = (await server.student()).user;
  const issuedAgo = async (minutes: number) =>
    (await issueResetToken(
      server.db,
      email,
      dayjs().subtract(minutes, "minute").toDate(),
    ))!;
  await expect(reset(await issuedAgo(31))).rejects.toMatchObject({
    code: "reset_invalid",
  });
  expect((await reset(await issuedAgo(28))).user.email).toBe(email);
});

test("a password that is too short does not spend the link", async () => {
  const { email } = (await server.student()).user;
  const { token } = await askForLink(email);
  await expect(reset(token, "short")).rejects.toMatchObject({
    code: "invalid_input",
  });
  expect((await reset(token)).user.email).toBe(email);
});

test("the replies, limit included, do not show whether an address has an account", async () => {
  const twin = await server.startTwin();
  async function askSixTimes(email: string) {
    const statuses = [];
    for (let time = 0; time < 6; time++)
      statuses.push(
        (await twin.anyone.open(authRoutes.forgot, { body: { email } })).status,
      );
    return statuses;
  }
  const { email } = (await server.student()).user;
  const replies = [
    await askSixTimes(email),
    await askSixTimes("nobody@example.com"),
  ];
  await twin.stop();

  expect(replies).toEqual(Array(2).fill([204, 204, 204, 204, 204, 429]));
  expect(mailbox.messages(email)).toHaveLength(5);
  expect(mailbox.messages("nobody@example.com")).toEqual([]);
});

test("the server rides out a dead mail server", async ({ onTestFinished }) => {
  const stopped = await startMailbox();
  await stopped.close();
  const twin = await server.startTwin({ SMTP_URL: stopped.smtpUrl });
  onTestFinished(twin.stop);
  const body = { email: (await server.student()).user.email };

  await twin.anyone.call(authRoutes.forgot, { body });
  await expect
    .poll(() => twin.logs.join(), patience)
    .toContain("a reset mail could not be sent");

  const revived = await startMailbox(Number(new URL(stopped.smtpUrl).port));
  onTestFinished(revived.close);
  await twin.anyone.call(authRoutes.forgot, { body });
  await expect
    .poll(() => revived.messages(body.email), patience)
    .toHaveLength(1);
});

async function logOfRefusedMail(host: string, email: string): Promise<string> {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(new Error(`<${address}> is full`)),
  });
  await once(smtp.listen(0, host), "listening");
  const { port } = smtp.server.address() as AddressInfo;
  const twin = await server.startTwin({ SMTP_URL: `smtp://${host}:${port}` });
  await twin.anyone.call(authRoutes.forgot, { body: { email } });
  await twin.stop();
  smtp.close();
  return twin.logs.join();
}

test("a refused mail is logged with its reason, and without its address", async () => {
  const { email } = (await server.student()).user;
  const log = await logOfRefusedMail("127.0.0.1", email);
  expect(log).toContain("is full");
  expect(log).not.toContain(email);
});

// Only Linux has a second loopback address to stand for another machine.
test.runIf(process.platform === "linux")(
  "nothing goes to another machine's mail server without TLS",
  async () => {
    const { email } = (await server.student()).user;
    expect(await logOfRefusedMail("127.0.0.2", email)).toContain("STARTTLS");
  },
);

test("a server with no SMTP_URL says that it cannot send mail", async ({
  onTestFinished,
}) => {
  const twin = await server.startTwin({ SMTP_URL: "" });
  onTestFinished(twin.stop);
  await expect(
    twin.anyone.call(authRoutes.forgot, { body: { email: "a@example.com" } }),
  ).rejects.toMatchObject({ status: 503, code: "mail_unavailable" });
});
