const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// AsyncStorage stops at 6 MB on Android. This is a ceiling, above what the server allows an account; it reserves nothing.
const SIZE_MB = "1024";

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      SIZE_MB,
    );
    return gradle;
  });
