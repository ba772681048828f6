import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ControlGroup } from './ControlGroup';
import type { ControlsProps } from './controlsProps';

const SAMPLE_DAY_COUNT = 30;
const SAMPLE_APP_COUNTS = [6, 50];

export function DeviceControls({ controller, state }: ControlsProps): ReactElement {
  return (
    <ControlGroup title="Device">
      <Chip label="Relaunch" onPress={() => controller.relaunchApp()} />
      <Chip label="Fresh install" onPress={() => controller.reinstallApp()} />
      <Chip label="iOS Settings" onPress={() => controller.openSettings()} />
      <Chip
        role="switch"
        label="Screen reader"
        isChecked={state.hasScreenReader}
        onPress={() => controller.setScreenReaderEnabled(!state.hasScreenReader)}
      />
      {SAMPLE_APP_COUNTS.map((appCount) => (
        <Chip
          key={appCount}
          label={`Sample data: ${appCount} apps`}
          onPress={() => controller.loadSampleData({ dayCount: SAMPLE_DAY_COUNT, appCount })}
        />
      ))}
    </ControlGroup>
  );
}
