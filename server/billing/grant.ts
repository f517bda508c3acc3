import { randomUUID } from "node:crypto";
import dayjs from "dayjs";
import { Webhook } from "standardwebhooks";
import {
  applyMembershipEvent,
  type MembershipEvent,
} from "@/server/billing/web-membership";
import { runOnData, type LocalAccess } from "@/server/local-access";
import {
  readSettings,
  settingsSchema,
  type Environment,
} from "@/server/settings";
import { AppError } from "@/shared/api/error";
import { billingRoutes, type Entitlement } from "@/shared/billing/routes";

/** An account has one granted membership, so a new grant replaces the last. */
export function grantEvent(
  email: string,
  days: number,
  now: Date,
): MembershipEvent {
  return {
    type: "membership.updated",
    timestamp: now.toISOString(),
    data: {
      id: `grant:${email}`,
      email,
      expiresAt: dayjs(now).add(days, "day").toISOString(),
    },
  };
}

/** Grants a membership through a running server's webhook. */
export async function grantMembership(
  { url, secret }: LocalAccess,
  email: string,
  days: number,
): Promise<Entitlement> {
  const now = new Date();
  const id = randomUUID();
  const body = JSON.stringify(grantEvent(email, days, now));
  const response = await fetch(url + billingRoutes.webMembership.path, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      "webhook-id": id,
      "webhook-timestamp": String(dayjs(now).unix()),
      "webhook-signature": new Webhook(secret).sign(id, now, body),
    },
    body,
    signal: AbortSignal.timeout(10_000),
  });
  const reply = await response.json();
  if (response.ok) return reply;
  throw new AppError(response.status, reply.error.code, reply.error.message);
}

export function grant(
  env: Environment,
  email: string,
  days: number,
): Promise<Entitlement> {
  const now = new Date();
  return runOnData(readSettings(settingsSchema, env), "grant", {
    direct: (db) => applyMembershipEvent(db, grantEvent(email, days, now), now),
    throughServer: (access) => grantMembership(access, email, days),
  });
}
