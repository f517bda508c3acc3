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
    title: "account:title",
    link: "sign-in",
    component: lazyScreen(
      async () => (await import("./sign-in-screen")).SignInScreen,
    ),
  },
  ForgotPassword: {
    title: "account:forgot.title",
    link: "forgot-password",
    component: lazyScreen(async () => (await later()).ForgotPasswordScreen),
  },
  NewPassword: {
    title: "account:reset.title",
    link: "new-password",
    component: lazyScreen(async () => (await later()).NewPasswordScreen),
  },
  Role: {
    title: "account:title",
    link: "role",
    component: lazyScreen(async () => (await later()).RoleScreen),
  },
  Profile: {
    title: "account:profile.title",
    link: "profile",
    component: lazyScreen(async () => (await later()).ProfileScreen),
  },
  ParentProfile: {
    title: "account:profile.title",
    link: "profile",
    component: lazyScreen(async () => (await later()).ParentProfileScreen),
  },
  Paywall: {
    title: "billing:title",
    link: "premium",
    component: lazyScreen(async () => (await later()).PaywallScreen),
  },
  Privacy: {
    title: "account:privacy.title",
    link: "privacy",
    component: lazyScreen(async () => (await later()).PrivacyScreen),
  },
  Terms: {
    title: "account:terms.title",
    link: "terms",
    component: lazyScreen(async () => (await later()).TermsScreen),
  },
};
