import type { Route } from "@/shared/api/route";
import {
  emailSchema,
  newPasswordSchema,
  signInSchema,
  signUpSchema,
} from "@/shared/auth/credentials";
import { languageSchema } from "@/shared/text/language";
import { z } from "@/shared/zod";

export const roleSchema = z.enum(["student", "parent"]);
export type Role = z.infer<typeof roleSchema>;

const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  role: roleSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = {
  signUp: {
    method: "POST",
    path: "/auth/signup",
    summary: "Create an account",
    access: "anyone",
    body: signUpSchema,
    reply: sessionSchema,
  },
  signIn: {
    method: "POST",
    path: "/auth/signin",
    summary: "Start a session",
    access: "anyone",
    body: signInSchema,
    reply: sessionSchema,
  },
  signOut: {
    method: "POST",
    path: "/auth/signout",
    summary: "End this session",
    access: "user",
  },
  forgot: {
    method: "POST",
    path: "/auth/forgot",
    summary: "Mail a reset link, if the address has an account",
    access: "anyone",
    body: z.object({
      email: emailSchema,
      language: languageSchema.default("tr"),
    }),
  },
  reset: {
    method: "POST",
    path: "/auth/reset",
    summary: "Set a new password and end all other sessions",
    access: "anyone",
    body: z.object({ token: z.string().max(200), password: newPasswordSchema }),
    reply: sessionSchema,
  },
  me: {
    method: "GET",
    path: "/me",
    summary: "The signed-in user",
    access: "user",
    reply: userSchema,
  },
  chooseRole: {
    method: "PUT",
    path: "/me",
    summary: "Choose the role, once",
    access: "user",
    body: z.object({ role: roleSchema }),
    reply: userSchema,
  },
  deleteAccount: {
    method: "DELETE",
    path: "/me",
    summary: "Delete the account with all its records and files",
    access: "user",
  },
} satisfies Record<string, Route>;
