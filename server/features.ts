import { authFeature } from "@/server/auth/handlers";
import { passwordResetFeature } from "@/server/auth/reset-handlers";
import { billingFeature } from "@/server/billing/handlers";
import { billingSettings } from "@/server/billing/settings";
import { webMembershipFeature } from "@/server/billing/web-handlers";
import type { FeatureFactory } from "@/server/feature";
import { filesFeature } from "@/server/files/handlers";
import { formulasFeature } from "@/server/formulas/handlers";
import { inkFeature } from "@/server/ink/handlers";
import { mailSettings } from "@/server/mail/settings";
import { mentorFeature } from "@/server/mentor/handlers";
import { mentorSettingsSchema } from "@/server/mentor/settings";
import { mocksFeature } from "@/server/mocks/handlers";
import { pagesFeature } from "@/server/pages/handlers";
import { pageSettings } from "@/server/pages/settings";
import { parentsFeature } from "@/server/parents/handlers";
import { syncFeature } from "@/server/sync/handlers";

/** Checked before anything starts, so a typing slip is named at once. */
export const featureSettings = [
  billingSettings,
  mailSettings,
  mentorSettingsSchema,
  pageSettings,
];

export const productFeatures: FeatureFactory[] = [
  authFeature,
  passwordResetFeature,
  billingFeature,
  webMembershipFeature,
  filesFeature,
  formulasFeature,
  inkFeature,
  mentorFeature,
  mocksFeature,
  pagesFeature,
  parentsFeature,
  syncFeature,
];
