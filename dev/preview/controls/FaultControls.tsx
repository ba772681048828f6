import type { ReactElement } from 'react';

import type { Faults } from '../faults';
import { Chip } from './Chip';
import { ControlGroup } from './ControlGroup';
import type { ControlsProps } from './controlsProps';

const FAULTS: { label: string; name: keyof Faults }[] = [
  { label: 'Drop next relock', name: 'shouldDropNextRelock' },
  { label: 'Fail next write', name: 'shouldFailNextWrite' },
  { label: 'Fail next read', name: 'shouldFailNextRead' },
];

export function FaultControls({ controller, state }: ControlsProps): ReactElement {
  return (
    <ControlGroup title="Faults" status="Each happens once">
      {FAULTS.map(({ label, name }) => (
        <Chip
          key={name}
          role="switch"
          label={label}
          isChecked={state.faults[name]}
          onPress={() => controller.updateFaults({ [name]: !state.faults[name] })}
        />
      ))}
    </ControlGroup>
  );
}
