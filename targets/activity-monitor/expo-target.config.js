/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'device-activity-monitor',
  name: 'ThriceActivityMonitor',
  bundleIdentifier: '.activity-monitor',
  deploymentTarget: ios.deploymentTarget,
  entitlements: { ...ios.entitlements },
  frameworks: ['ManagedSettings'],
});
