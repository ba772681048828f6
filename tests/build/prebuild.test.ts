import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';

import identifiers from '@/identifiers.json';

import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runCommand } from './expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'identifiers.json',
  'modules',
  'package.json',
  'plugins',
  'targets',
];

const EXTENSIONS = [
  {
    name: 'ThriceActivityMonitor',
    directory: 'activity-monitor',
    extensionPoint: 'com.apple.deviceactivity.monitor-extension',
    className: 'DeviceActivityMonitorExtension',
  },
  {
    name: 'ThriceShieldAction',
    directory: 'shield-action',
    extensionPoint: 'com.apple.ManagedSettings.shield-action-service',
    className: 'ShieldActionExtension',
  },
  {
    name: 'ThriceShieldConfiguration',
    directory: 'shield-configuration',
    extensionPoint: 'com.apple.ManagedSettingsUI.shield-configuration-service',
    className: 'ShieldConfigurationExtension',
  },
];
const EXTENSION_NAMES = EXTENSIONS.map(({ name }) => name);

const EXPECTED_ENTITLEMENTS = {
  'com.apple.developer.family-controls': true,
  'com.apple.security.application-groups': [identifiers.appGroup],
};

// Prebuild writes to ios/, targets/ and package.json, so it runs on a copy.
const projectDirectory = createTemporaryDirectory();
let project;
let appConfig;

function resolvePath(...segments) {
  return path.join(projectDirectory, ...segments);
}

function getTarget(name) {
  return project.rootObject.props.targets.find(({ props }) => props.name === name);
}

function getConfiguration(targetName, configurationName = 'Release') {
  const { buildConfigurations } = getTarget(targetName).props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === configurationName);
}

function getAppFileNames(buildPhaseType) {
  const phases = getTarget('Thrice').props.buildPhases.filter(({ isa }) => isa === buildPhaseType);
  const files = phases.flatMap(({ props }) => props.files);
  return files.map(({ props }) => path.basename(props.fileRef.props.path)).sort();
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), resolvePath(input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
  runCommand(projectDirectory, 'expo', ['prebuild', '--platform', 'ios', '--no-install']);
  project = XcodeProject.open(resolvePath('ios/Thrice.xcodeproj/project.pbxproj'));
  appConfig = JSON.parse(runCommand(projectDirectory, 'expo', ['config', '--json']));
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe.each(['Thrice', ...EXTENSION_NAMES])('%s', (name) => {
  describe.each(['Debug', 'Release'])('%s', (configurationName) => {
    test('is entitled to Family Controls and the App Group, and not to push', () => {
      expect(getConfiguration(name, configurationName).getEntitlements()).toEqual(
        EXPECTED_ENTITLEMENTS,
      );
    });

    test('targets iOS 16.4', () => {
      const { buildSettings } = getConfiguration(name, configurationName).props;

      expect(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe('16.4');
    });
  });
});

describe.each(EXTENSIONS)('$name', ({ name, directory, extensionPoint, className }) => {
  test('declares its extension point and principal class', () => {
    expect(getConfiguration(name).getInfoPlist().NSExtension).toEqual({
      NSExtensionPointIdentifier: extensionPoint,
      NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${className}`,
    });
  });

  test('defines its principal class', () => {
    const source = readFileSync(resolvePath('targets', directory, `${className}.swift`), 'utf8');

    expect(source).toContain(`class ${className}:`);
  });

  test("compiles its own directory and the pod's shared sources", () => {
    const groupPaths = getTarget(name).props.fileSystemSynchronizedGroups.map(
      ({ props }) => props.path,
    );

    expect(groupPaths).toEqual([directory, '../modules/screen-time/ios/Shared']);
    expect(existsSync(resolvePath('ios', groupPaths[1], 'Core/LockSnapshot.swift'))).toBe(true);
  });

  test.each(['Debug', 'Release'])('receives the App Group in %s', (configurationName) => {
    const configuration = getConfiguration(name, configurationName);

    expect(configuration.getInfoPlist().ThriceAppGroup).toBe('$(THRICE_APP_GROUP)');
    expect(configuration.props.buildSettings.THRICE_APP_GROUP).toBe(identifiers.appGroup);
  });

  test('is declared to EAS for signing', () => {
    expect(appConfig.extra.eas.build.experimental.ios.appExtensions).toContainEqual({
      targetName: name,
      bundleIdentifier: `${identifiers.bundleIdentifier}.${directory}`,
      entitlements: EXPECTED_ENTITLEMENTS,
    });
  });
});

describe('the app', () => {
  test('embeds the three extensions', () => {
    expect(getAppFileNames('PBXCopyFilesBuildPhase')).toEqual(
      EXTENSION_NAMES.map((name) => `${name}.appex`),
    );
  });

  test('receives the App Group', () => {
    expect(getConfiguration('Thrice').getInfoPlist().ThriceAppGroup).toBe(identifiers.appGroup);
  });

  test('uses only the dark appearance', () => {
    expect(getConfiguration('Thrice').getInfoPlist().UIUserInterfaceStyle).toBe('Dark');
  });

  test.each([
    'BebasNeue-Regular.ttf',
    'Inter-Bold.ttf',
    'Inter-Medium.ttf',
    'Inter-Regular.ttf',
    'Inter-SemiBold.ttf',
    'PrivacyInfo.xcprivacy',
  ])('bundles %s', (fileName) => {
    expect(getAppFileNames('PBXResourcesBuildPhase')).toContain(fileName);
  });
});

// apple-targets only logs a warning when it cannot generate an image.
test("generates the shield's icon", () => {
  const iconPath = 'targets/shield-configuration/Assets.xcassets/ShieldIcon.imageset/3x.png';

  expect(existsSync(resolvePath(iconPath))).toBe(true);
});
