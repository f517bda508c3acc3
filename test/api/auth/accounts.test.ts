import dayjs from "dayjs";
import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { sessions, users } from "@/drizzle/schema/auth";
import { userOfSession } from "@/server/auth/sessions";
import { authRoutes } from "@/shared/auth/routes";
import { startTestServer, testPassword } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

const signUp = (email: string, password = testPassword) =>
  server.anyone.call(authRoutes.signUp, { body: { email, password } });
const signIn = (email: string, password = testPassword) =>
  server.anyone.call(authRoutes.signIn, { body: { email, password } });
const inDays = (days: number) => dayjs().add(days, "day").toDate();

test("an address opens the same account however a Turkish keyboard spells it", async () => {
  const { user } = await signUp("ilk.isim@example.com");
  for (const typed of [
    "ILK.ISIM@example.com",
    "İlk.isim@example.com",
    " ılk.isim@Example.com ",
  ]) {
    expect((await signIn(typed)).user).toEqual(user);
  }
  await expect(signUp("İLK.İSİM@example.com")).rejects.toMatchObject({
    status: 409,
    code: "email_taken",
  });
});

test("a password is the same whether its letters are composed or not", async () => {
  const { user } = await signUp(
    "ayse@example.com",
    "güçlü şifre".normalize("NFC"),
  );
  expect(
    (await signIn("ayse@example.com", "güçlü şifre".normalize("NFD"))).user,
  ).toEqual(user);
});

test("a wrong password and an unknown address get the same refusal", async () => {
  const { user } = await server.student();
  const [wrong, unknown] = await Promise.allSettled([
    signIn(user.email, "not the password"),
    signIn("nobody@example.com"),
  ]);
  expect(wrong).toMatchObject({
    reason: { status: 401, code: "wrong_credentials" },
  });
  expect(unknown).toEqual(wrong);
});

test("a bad address or a short password is named", async () => {
  await expect(signUp("no-at-sign", "short")).rejects.toMatchObject({
    status: 400,
    message: "email: email_invalid; password: password_short",
  });
});

test("of two sign-ups that race, one gets the account", async () => {
  const results = await Promise.allSettled([
    signUp("race@example.com"),
    signUp("race@example.com"),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);
});

test("the role is chosen once, and a repeat of that choice is harmless", async () => {
  const account = await server.signUp();
  const choose = (role: "student" | "parent") =>
    account.call(authRoutes.chooseRole, { body: { role } });
  expect(account.user.role).toBeNull();
  expect(await choose("parent")).toEqual(await choose("parent"));
  await expect(choose("student")).rejects.toMatchObject({
    code: "role_chosen",
  });
  expect((await account.call(authRoutes.me)).role).toBe("parent");
});

test("signing out ends that session and no other", async () => {
  const phone = await server.student();
  const tablet = server.as(await signIn(phone.user.email));
  await phone.call(authRoutes.signOut);
  await expect(phone.call(authRoutes.me)).rejects.toMatchObject({
    status: 401,
    code: "unauthorized",
  });
  expect(await tablet.call(authRoutes.me)).toEqual(phone.user);
});

test("the database holds an Argon2id hash and no usable token", async () => {
  const { user, token } = await server.student();
  const [row] = await server.db
    .select()
    .from(users)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(users.id, user.id));
  expect(row?.users.passwordHash).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
  );
  expect(JSON.stringify(row)).not.toContain(token);
  expect(
    await userOfSession(server.db, row!.sessions.tokenHash, new Date()),
  ).toBeNull();
});

test("a session lasts while it is used, and ends after 60 idle days", async () => {
  const [regular, absent] = [await server.student(), await server.student()];
  expect(await userOfSession(server.db, regular.token, inDays(59))).toEqual(
    regular.user,
  );
  expect(await userOfSession(server.db, absent.token, inDays(61))).toBeNull();

  await server.sweep(inDays(61));
  expect(
    await server.db.select({ userId: sessions.userId }).from(sessions),
  ).toEqual([{ userId: regular.user.id }]);
  expect(await userOfSession(server.db, regular.token, inDays(118))).toEqual(
    regular.user,
  );
});
