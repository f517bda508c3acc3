import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from "@apple/app-store-server-library";
import { decodeJwt } from "jose";
import {
  invalidPurchase,
  settlePurchase,
  storeFailure,
  type Purchase,
  type Store,
} from "@/server/billing/purchases";
import type { BillingSettings } from "@/server/billing/settings";
import type { Database } from "@/server/database/database";

export interface AppStore extends Store {
  takeNotification(signedPayload: string): Promise<void>;
}

/** Each month is a transaction with a row of its own, so refunding an old month leaves the current one. */
function toPurchase(
  transaction: JWSTransactionDecodedPayload,
  statedAt = 0,
  graceEndsAt = 0,
): Purchase {
  const {
    transactionId = "",
    expiresDate = 0,
    revocationDate,
    appAccountToken,
    environment,
  } = transaction;
  return {
    seller: "apple",
    purchaseId: transactionId,
    expiresAt: new Date(revocationDate ?? Math.max(expiresDate, graceEndsAt)),
    statedAt: new Date(statedAt),
    buyerId: appAccountToken,
    isTest: environment !== Environment.PRODUCTION,
  };
}

export function createAppStore(
  db: Database,
  settings: BillingSettings,
): AppStore {
  const {
    STORE_APP_ID,
    STORE_PRODUCT,
    STORE_TESTERS,
    APPLE_APP_ID,
    APPLE_ROOT_CERTS = [],
    APPLE_REVOCATION_CHECKS,
  } = settings;
  const verifierFor = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(
      APPLE_ROOT_CERTS,
      APPLE_REVOCATION_CHECKS,
      environment,
      STORE_APP_ID,
      APPLE_APP_ID,
    );
  // Never Xcode or LocalTesting: the library checks no signature for those.
  const production = verifierFor(Environment.PRODUCTION);
  const sandbox = verifierFor(Environment.SANDBOX);

  async function verified<Result>(
    signed: string,
    read: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    try {
      const claims = decodeJwt<{
        environment?: string;
        data?: { environment?: string };
      }>(signed);
      return await read(
        (claims.data ?? claims).environment === Environment.SANDBOX
          ? sandbox
          : production,
      );
    } catch (error) {
      const mayPass =
        error instanceof VerificationException &&
        error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      throw mayPass
        ? storeFailure(error)
        : invalidPurchase("The App Store did not sign this for our app.");
    }
  }

  const readTransaction = (
    signed: string,
  ): Promise<JWSTransactionDecodedPayload> =>
    verified(signed, (verifier) => verifier.verifyAndDecodeTransaction(signed));

  return {
    async claim(proof, claimant) {
      const transaction = await readTransaction(proof);
      if (transaction.productId !== STORE_PRODUCT)
        throw invalidPurchase("This is not a purchase of Premium.");
      // A device's copy knows of no grace period or later refund, so any notification outranks it.
      const statedAt = transaction.revocationDate ?? transaction.purchaseDate;
      await settlePurchase(
        db,
        STORE_TESTERS,
        toPurchase(transaction, statedAt),
        claimant,
      );
    },

    async takeNotification(signed) {
      const { data = {}, signedDate } = await verified(signed, (verifier) =>
        verifier.verifyAndDecodeNotification(signed),
      );
      const { signedTransactionInfo, signedRenewalInfo } = data;
      if (!signedTransactionInfo) return;
      const transaction = await readTransaction(signedTransactionInfo);
      if (transaction.productId !== STORE_PRODUCT) return;
      const renewal = signedRenewalInfo
        ? await verified(signedRenewalInfo, (verifier) =>
            verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
          )
        : undefined;
      await settlePurchase(
        db,
        STORE_TESTERS,
        toPurchase(transaction, signedDate, renewal?.gracePeriodExpiresDate),
      );
    },
  };
}
