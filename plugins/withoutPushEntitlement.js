const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Deletes the `aps-environment` entitlement, which expo-notifications adds
 * even though the app schedules only local notifications. Mods run in reverse
 * order, so this plugin must be listed before expo-notifications.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
