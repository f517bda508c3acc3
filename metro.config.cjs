const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** SORUDAS_STAND_INS lists, by name, the services to replace with their stand-ins. */
const standIns = {
  store: [
    "@/lib/billing/subscription-service",
    "@/dev/app/subscription-service",
  ],
  reminders: [
    "@/lib/reminders/notification-service",
    "@/dev/app/notification-service",
  ],
};
const chosen = process.env.SORUDAS_STAND_INS?.split(",").filter(Boolean) ?? [];
const swaps = new Map(chosen.map((name) => standIns[name]));

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async (_, { dev, platform }) => {
  if (!dev && platform !== "web" && !process.env.EXPO_PUBLIC_API_URL)
    throw new Error(
      "A phone release needs the server's address in EXPO_PUBLIC_API_URL.",
    );
  // A module runs when it is first used, not at launch.
  return {
    transform: { experimentalImportSupport: true, inlineRequires: true },
  };
};
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, swaps.get(name) ?? name, platform);

module.exports = withNativeWind(config, {
  input: "./global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
