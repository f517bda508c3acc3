import { lazyScreen, type ScreenTable } from "@/app/navigation/screen-table";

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
    component: lazyScreen(
      async () =>
        (await import("./forgot-password-screen")).ForgotPasswordScreen,
    ),
  },
  NewPassword: {
    link: "new-password",
    component: lazyScreen(
      async () => (await import("./new-password-screen")).NewPasswordScreen,
    ),
  },
  Role: {
    link: "role",
    component: lazyScreen(
      async () => (await import("./role-screen")).RoleScreen,
    ),
  },
  Profile: {
    link: "profile",
    component: lazyScreen(
      async () => (await import("./profile-screen")).ProfileScreen,
    ),
  },
  ParentProfile: {
    link: "profile",
    component: lazyScreen(
      async () => (await import("./parent-profile-screen")).ParentProfileScreen,
    ),
  },
  Paywall: {
    link: "premium",
    component: lazyScreen(
      async () => (await import("./paywall-screen")).PaywallScreen,
    ),
  },
  Privacy: {
    link: "privacy",
    component: lazyScreen(
      async () => (await import("./legal-screen")).PrivacyScreen,
    ),
  },
  Terms: {
    link: "terms",
    component: lazyScreen(
      async () => (await import("./legal-screen")).TermsScreen,
    ),
  },
};
