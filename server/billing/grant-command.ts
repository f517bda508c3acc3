import { grantEvent, grantMembership } from "@/server/billing/grant";
import { applyMembershipEvent } from "@/server/billing/web-membership";
import { readWebhookAddress } from "@/server/billing/webhook-address";
import { DataDirInUse } from "@/server/database/lock";
import { withExistingDatabase } from "@/server/database/open";
import {
  readSettings,
  settingsSchema,
  type Environment,
} from "@/server/settings";
import { SetupError } from "@/server/setup-error";
import { AppError } from "@/shared/api/error";
import type { Entitlement } from "@/shared/billing/routes";

async function grantThroughServer(
  dataDir: string,
  email: string,
  days: number,
): Promise<Entitlement> {
  try {
    return await grantMembership(
      await readWebhookAddress(dataDir),
      email,
      days,
    );
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new SetupError(
      `The server that is using ${dataDir} did not answer. Try again once it has started.`,
    );
  }
}

export async function grant(
  env: Environment,
  email: string,
  days: number,
): Promise<Entitlement> {
  const settings = readSettings(settingsSchema, env);
  try {
    return await withExistingDatabase(settings, (db) => {
      const now = new Date();
      return applyMembershipEvent(db, grantEvent(email, days, now), now);
    });
  } catch (error) {
    if (!(error instanceof DataDirInUse)) throw error;
    return grantThroughServer(settings.DATA_DIR, email, days);
  }
}
