const { withEntitlementsPlist } = require("expo/config-plugins");

/** Reminders are local, so signing needs no push capability. List it before expo-notifications, which adds one. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
