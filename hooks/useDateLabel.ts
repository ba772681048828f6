import { useSelector } from 'react-redux';

import type { DateKey } from '@/domain/records';
import { selectCurrentDate } from '@/store/selectors';
import { formatDate } from '@/utils/formatDate';

import { useRegion } from './useRegion';

export function useDateLabel(date: DateKey): string {
  return formatDate(date, useSelector(selectCurrentDate), useRegion());
}
