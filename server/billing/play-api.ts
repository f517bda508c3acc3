import { SignJWT } from "jose";
import { z } from "zod";
import { storeFailure } from "@/server/billing/purchases";
import type {
  BillingSettings,
  ServiceAccount,
} from "@/server/billing/settings";

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }),
  ),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
});
export type PlaySubscription = z.output<typeof subscriptionSchema>;

const grantSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export interface PlayApi {
  /** Null for a token that Google does not know, or no longer keeps. */
  read(token: string): Promise<PlaySubscription | null>;
  acknowledge(token: string): Promise<void>;
}

const unknownTokenStatuses = [400, 404, 410];

async function ask(
  url: string,
  init: RequestInit,
  alsoExpected: number[] = [],
): Promise<Response> {
  const response = await fetch(url, {
    ...init,
    signal: AbortSignal.timeout(8_000),
  }).catch((error) => {
    throw storeFailure(error);
  });
  if (response.ok || alsoExpected.includes(response.status)) return response;
  throw storeFailure(
    new Error(`${new URL(url).host} answered ${response.status}`),
  );
}

/** The two calls that we need of the Play Developer API. Google's own client needs Node 22. */
export function createPlayApi(
  account: ServiceAccount,
  settings: BillingSettings,
): PlayApi {
  const purchases = `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.STORE_APP_ID}/purchases`;
  let access = { token: "", renewAt: 0 };

  async function authorize(): Promise<{ authorization: string }> {
    if (Date.now() >= access.renewAt) {
      const assertion = await new SignJWT({
        scope: "https://www.googleapis.com/auth/androidpublisher",
      })
        .setProtectedHeader({ alg: "RS256", typ: "JWT" })
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .setIssuedAt()
        .setExpirationTime("1h")
        .sign(account.private_key);
      const response = await ask(account.token_uri, {
        method: "POST",
        body: new URLSearchParams({
          grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
          assertion,
        }),
      });
      const grant = grantSchema.parse(await response.json());
      access = {
        token: grant.access_token,
        renewAt: Date.now() + (grant.expires_in - 60) * 1000,
      };
    }
    return { authorization: `Bearer ${access.token}` };
  }

  return {
    async read(token) {
      const url = `${purchases}/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
      const response = await ask(
        url,
        { headers: await authorize() },
        unknownTokenStatuses,
      );
      return response.ok
        ? subscriptionSchema.parse(await response.json())
        : null;
    },
    async acknowledge(token) {
      const url = `${purchases}/subscriptions/${settings.STORE_PRODUCT}/tokens/${encodeURIComponent(token)}:acknowledge`;
      await ask(url, { method: "POST", headers: await authorize() });
    },
  };
}
