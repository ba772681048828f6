/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'shield-action',
  name: 'ThriceShieldAction',
  bundleIdentifier: '.shield-action',
  deploymentTarget: ios.deploymentTarget,
  entitlements: { ...ios.entitlements },
  frameworks: ['UserNotifications'],
});
