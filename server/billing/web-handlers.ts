import { randomBytes } from "node:crypto";
import { promisify } from "node:util";
import express, { type Request } from "express";
import { Webhook } from "standardwebhooks";
import { billingSettings } from "@/server/billing/settings";
import { applyMembershipEvent } from "@/server/billing/web-membership";
import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { parseInput } from "@/server/http/router";
import { publishAccess } from "@/server/local-access";
import { readSettings } from "@/server/settings";
import { AppError } from "@/shared/api/error";
import { billingRoutes } from "@/shared/billing/routes";

const route = billingRoutes.webMembership;
const readBytes = promisify(
  express.raw({ limit: 16 * 1024, type: () => true }),
);

function signedContent(webhook: Webhook, req: Request): unknown {
  try {
    return webhook.verify(
      req.body ?? "",
      req.headers as Record<string, string>,
    );
  } catch (error) {
    throw error instanceof SyntaxError
      ? new AppError(400, "invalid_input", "The JSON body is malformed.")
      : new AppError(
          401,
          "signature_invalid",
          "The signature is missing, wrong or over five minutes old.",
        );
  }
}

export function webMembershipFeature(context: Context): Feature {
  const { db, env } = context;
  const secret =
    readSettings(billingSettings, env).MEMBERSHIP_SECRET ??
    `whsec_${randomBytes(32).toString("base64")}`;
  const webhook = new Webhook(secret);
  return {
    handlers: [
      implement(route, async ({ req, res }) => {
        await readBytes(req, res);
        return applyMembershipEvent(
          db,
          parseInput(route.body, signedContent(webhook, req)),
          new Date(),
        );
      }),
    ],
    start: () => publishAccess(context, "grant", secret),
  };
}
