/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'shield-config',
  name: 'ThriceShieldConfiguration',
  bundleIdentifier: '.shield-configuration',
  deploymentTarget: ios.deploymentTarget,
  entitlements: { ...ios.entitlements },
  frameworks: ['UIKit'],
  images: { ShieldIcon: { '3x': '../../assets/images/shield-icon.png' } },
});
