import type { Difficulty } from '@/domain/records';

import type { IconName } from '../Icon';

interface DifficultyDescription {
  icon: IconName;
  title: string;
  subtitle: string;
}

export const DIFFICULTY_DESCRIPTIONS: Record<Difficulty, DifficultyDescription> = {
  easy: { icon: 'feather', title: 'Easy', subtitle: 'One challenge to leave early' },
  medium: { icon: 'shield', title: 'Medium', subtitle: 'Three harder challenges' },
  deep: { icon: 'anchor', title: 'Deep Focus', subtitle: 'No way out until it ends' },
};
