import { colors } from '@/constants/colors';
import type { Verdict } from '@/domain/records';

import type { IconName } from '../Icon';

interface VerdictDescription {
  label: string;
  icon: IconName;
  color: string;
  message: string;
}

export const VERDICT_DESCRIPTIONS: Record<Verdict, VerdictDescription> = {
  fine: {
    label: 'Fine',
    icon: 'smile',
    color: colors.success,
    message: 'You’re in charge today. A short focus session will keep it that way.',
  },
  slipping: {
    label: 'Slipping',
    icon: 'meh',
    color: colors.warning,
    message: 'The phone is winning a few rounds. Some time away from it will help.',
  },
  cooked: {
    label: 'Cooked',
    icon: 'frown',
    color: colors.accent,
    message: 'Rough day. It happens. A proper break from the phone is the way back.',
  },
};
