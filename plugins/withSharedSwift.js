// apple-targets creates the extensions in its own mod and exports no public hook for it, so
// package.json pins its version and that of its project parser.
const { withXcodeProjectBeta } = require('@bacons/apple-targets/build/with-bacons-xcode');
const { PBXFileSystemSynchronizedRootGroup } = require('@bacons/xcode');

/** Relative to the generated ios/ directory. A podspec cannot reach outside its own directory. */
const SHARED_SOURCE_DIRECTORY = '../modules/screen-time/ios/Shared';
const EXTENSION_PRODUCT_TYPE = 'com.apple.product-type.app-extension';

/**
 * Compiles the Screen Time pod's shared sources into every extension, and defines the App Group
 * that their Info.plist files refer to.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ appGroup: string }>}
 */
const withSharedSwift = (config, { appGroup }) =>
  withXcodeProjectBeta(config, (modConfig) => {
    const project = modConfig.modResults;
    const { mainGroup, targets } = project.rootObject.props;
    const extensions = targets.filter(({ props }) => props.productType === EXTENSION_PRODUCT_TYPE);
    if (extensions.length === 0) {
      throw new Error(
        'No extension target found; list withSharedSwift before @bacons/apple-targets',
      );
    }

    const sharedGroup = PBXFileSystemSynchronizedRootGroup.create(project, {
      path: SHARED_SOURCE_DIRECTORY,
      sourceTree: '<group>',
    });
    mainGroup.props.children.push(sharedGroup);
    for (const extension of extensions) {
      extension.props.fileSystemSynchronizedGroups.push(sharedGroup);
      extension.setBuildSetting('THRICE_APP_GROUP', appGroup);
    }
    return modConfig;
  });

module.exports = withSharedSwift;
