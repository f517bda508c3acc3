import type { Request } from "express";
import { userOfSession } from "@/server/auth/sessions";
import { requirePremium } from "@/server/billing/memberships";
import type { Database } from "@/server/database/database";
import { AppError } from "@/shared/api/error";
import type { Access } from "@/shared/api/route";
import type { User } from "@/shared/auth/routes";

export function bearerToken(req: Request): string {
  return /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? "")?.[1] ?? "";
}

/** The caller, if the route's access rule lets them in. */
export async function admit(
  db: Database,
  access: Access,
  req: Request,
): Promise<User | null> {
  if (access === "anyone") return null;
  const now = new Date();
  const token = bearerToken(req);
  const user = token ? await userOfSession(db, token, now) : null;
  if (!user) throw new AppError(401, "unauthorized", "Sign in first.");
  if (access === "user") return user;

  const role = access === "premium" ? "student" : access;
  if (user.role !== role) {
    throw new AppError(403, "forbidden", `Only a ${role} can do this.`);
  }
  if (access === "premium") await requirePremium(db, user.id, now);
  return user;
}
