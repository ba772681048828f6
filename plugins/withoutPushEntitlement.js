const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement. Thrice sends only local notifications.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

module.exports = withoutPushEntitlement;
