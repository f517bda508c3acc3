import { execFileSync } from "node:child_process";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli.js"), "--input", "global.css"],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: "pipe" },
).toString();

/** Gives class names the styles that Metro would compile for a phone. */
export function loadStyles(): void {
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}
