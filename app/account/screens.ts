import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";

export type AccountParams = Record<
  | "SignIn"
  | "ForgotPassword"
  | "NewPassword"
  | "Role"
  | "Profile"
  | "ParentProfile"
  | "Paywall"
  | "Privacy"
  | "Terms",
  undefined
>;

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: {
    link: "sign-in",
    component: lazyScreen(
      async () => (await import("./sign-in-screen")).SignInScreen,
    ),
  },
  ForgotPassword: {
    link: "forgot-password",
    component: lazyScreen(async () => (await later()).ForgotPasswordScreen),
  },
  NewPassword: {
    link: "new-password",
    component: lazyScreen(async () => (await later()).NewPasswordScreen),
  },
  Role: {
    link: "role",
    component: lazyScreen(async () => (await later()).RoleScreen),
  },
  Profile: {
    link: "profile",
    component: lazyScreen(async () => (await later()).ProfileScreen),
  },
  ParentProfile: {
    link: "profile",
    component: lazyScreen(async () => (await later()).ParentProfileScreen),
  },
  Paywall: {
    link: "premium",
    component: lazyScreen(async () => (await later()).PaywallScreen),
  },
  Privacy: {
    link: "privacy",
    component: lazyScreen(async () => (await later()).PrivacyScreen),
  },
  Terms: {
    link: "terms",
    component: lazyScreen(async () => (await later()).TermsScreen),
  },
};
