const { withPodfile, withSettingsGradle } = require("expo/config-plugins");

function replacing(line, replacement) {
  return (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(replacement))
      mod.modResults.contents = contents.replace(line, replacement);
    return mod;
  };
}

const unlinkFromIos = replacing(
  "use_expo_modules!",
  "use_expo_modules!(exclude: ['store-billing'])",
);
const unlinkFromAndroid = replacing(
  "expoAutolinking.useExpoModules()",
  "expoAutolinking.exclude = ['store-billing']\nexpoAutolinking.useExpoModules()",
);

/** A build that names no store product holds no billing code and asks for no billing permission. */
module.exports = (config) =>
  process.env.EXPO_PUBLIC_STORE_PRODUCT
    ? config
    : withSettingsGradle(withPodfile(config, unlinkFromIos), unlinkFromAndroid);
