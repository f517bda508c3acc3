import { authFeature } from "@/server/auth/handlers";
import { passwordResetFeature } from "@/server/auth/reset-handlers";
import { billingFeature } from "@/server/billing/handlers";
import { webMembershipFeature } from "@/server/billing/web-handlers";
import type { FeatureFactory } from "@/server/feature";
import { filesFeature } from "@/server/files/handlers";
import { formulasFeature } from "@/server/formulas/handlers";
import { inkFeature } from "@/server/ink/handlers";
import { mentorFeature } from "@/server/mentor/handlers";
import { mistakesFeature } from "@/server/mistakes/handlers";
import { mocksFeature } from "@/server/mocks/handlers";
import { pagesFeature } from "@/server/pages/handlers";
import { parentsFeature } from "@/server/parents/handlers";
import { syncFeature } from "@/server/sync/handlers";

export const productFeatures: FeatureFactory[] = [
  authFeature,
  passwordResetFeature,
  billingFeature,
  webMembershipFeature,
  filesFeature,
  formulasFeature,
  inkFeature,
  mentorFeature,
  mistakesFeature,
  mocksFeature,
  pagesFeature,
  parentsFeature,
  syncFeature,
];
