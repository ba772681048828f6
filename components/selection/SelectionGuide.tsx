import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { UNDO_PERIOD_MIN } from '@/domain/selection';

import { FeatureList } from '../FeatureList';
import type { RowProps } from '../Row';

const GUIDELINES: RowProps[] = [
  {
    icon: 'alert-triangle',
    iconColor: colors.warning,
    title: 'Leave out the essentials',
    subtitle: 'Don’t lock maps, banking or authenticator apps. You may need them in a hurry.',
  },
  {
    icon: 'layers',
    title: 'Categories lock today’s apps',
    subtitle: 'Apps you install later need adding here.',
  },
  {
    icon: 'clock',
    title: 'Removing waits until tomorrow',
    subtitle: `Added one by mistake? You have ${UNDO_PERIOD_MIN} minutes to take it off right away.`,
  },
];

export function SelectionGuide(): ReactElement {
  return <FeatureList features={GUIDELINES} />;
}
