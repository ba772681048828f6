import type { TierName } from '@/domain/focusFire';

import type { Gradient } from './colors';

/** SVG paths in a 48 x 48 view box, listed from back to front. */
interface TierArtwork {
  gradient: Gradient;
  backdropPath?: string;
  bodyPath: string;
  innerPath?: string;
  corePath: string;
}

export const FLAME_CORE_COLOR = '#FFF4D6';

const CORE_PATH = 'M24.5 26c1 4 7 6.5 7 12 0 4-3.3 6.5-7.5 6.5s-7.5-2.5-7.5-6.5c0-5 6-7 8-12Z';
const SMALL_CORE_PATH =
  'M24.3 32c1 3 5 4.3 5 8 0 2.8-2.3 4.5-5.3 4.5s-5.3-1.7-5.3-4.5c0-3.5 4.3-5 5.6-8Z';
const INNER_PATH =
  'M25 17c1 7 10 10 10 19 0 6-5 9.5-11 9.5S13 42 13 36c0-3 1-5.5 3-7.5.5 2 1.5 3 3 3.5-.5-6 2-11 6-15Z';

export const TIER_ARTWORK: Record<TierName, TierArtwork> = {
  Spark: {
    gradient: ['#FFE8A3', '#D9A441'],
    backdropPath:
      'M38 6c.5 3.3 1.7 4.5 5 5-3.3.5-4.5 1.7-5 5-.5-3.3-1.7-4.5-5-5 3.3-.5 4.5-1.7 5-5ZM10 36c.3 2 1 2.7 3 3-2 .3-2.7 1-3 3-.3-2-1-2.7-3-3 2-.3 2.7-1 3-3Z',
    bodyPath:
      'M24 9c1.5 11 5.5 16.5 15 18-9.5 1.5-13.5 7-15 18-1.5-11-5.5-16.5-15-18 9.5-1.5 13.5-7 15-18Z',
    corePath: 'M24 20c.7 4.3 2.3 6.3 6 7-3.7.7-5.3 2.7-6 7-.7-4.3-2.3-6.3-6-7 3.7-.7 5.3-2.7 6-7Z',
  },
  Ember: {
    gradient: ['#FFC078', '#D9480F'],
    backdropPath: 'M16 10c2.5 3 3 5 0 7-3-2-2.5-4 0-7ZM30 4c2 2.5 2.5 4.2 0 6-2.5-1.8-2-3.5 0-6Z',
    bodyPath: 'M25 16c2 7 12 10 12 19 0 7-6 11-13 11s-13-4-13-11c0-8 11-11 14-19Z',
    corePath: SMALL_CORE_PATH,
  },
  Flame: {
    gradient: ['#FFD43B', '#FD7E14'],
    bodyPath: 'M22 5c6 6 16 15 16 27 0 8-6 14-14 14s-14-6-14-14c0-11 13-15 12-27Z',
    corePath: CORE_PATH,
  },
  Blaze: {
    gradient: ['#FFA94D', '#E03131'],
    bodyPath:
      'M25 2c1 9 15 15 15 29 0 9-7 15-16 15S8 40 8 31c0-6 3-10 6-13 .5 3 2 5 4 6-1-9 1-17 7-22Z',
    corePath: CORE_PATH,
  },
  Inferno: {
    gradient: ['#FF6B6B', '#A61E1E'],
    bodyPath:
      'M25 1c0 8 7 11 8 19 2-1.5 3.5-4 3.5-7.5C40 17 42 23 42 30c0 10-8 16-18 16S6 40 6 30c0-6 2.5-11 6-15 0 4 1.5 6.5 4 8-1-9 2-17 9-22Z',
    innerPath: INNER_PATH,
    corePath: SMALL_CORE_PATH,
  },
  Wildfire: {
    gradient: ['#FF8787', '#C2255C'],
    backdropPath:
      'M6 8c2 2.5 2.5 4.2 0 6-2.5-1.8-2-3.5 0-6ZM42 4c2 2.5 2.5 4.2 0 6-2.5-1.8-2-3.5 0-6Z',
    bodyPath:
      'M26 1c-1 7 5 10 5 17 2.5-1.5 4-4.5 4-8 4 5 5 10 4 16 2-.5 4-2.5 5-5 1.3 3 2 6 2 9 0 10-10 16-22 16S2 40 2 30c0-3 .7-5.5 2-8 1 3 2.5 4.5 5 5-1.5-6 0-12 4-16 0 4 1.5 7 4 8.5C16 12 19 5 26 1Z',
    innerPath: INNER_PATH,
    corePath: SMALL_CORE_PATH,
  },
  Supernova: {
    gradient: ['#E599F7', '#7048E8'],
    backdropPath:
      'M24 0l4 10 8-7-1.5 10.5L45 12l-7 8 10 4-10 4 7 8-10.5-1.5L36 45l-8-7-4 10-4-10-8 7 1.5-10.5L3 36l7-8-10-4 10-4-7-8 10.5 1.5L12 3l8 7Z',
    bodyPath:
      'M24.7 6c.7 6.5 11 10.5 11 20.5 0 6.7-5.2 11-11.7 11s-11.7-4.3-11.7-11c0-4.3 2.2-7.2 4.4-9.4.4 2.2 1.5 3.6 3 4.4-.8-6.5.7-12 5-15.5Z',
    corePath: 'M24 20c.8 5 2.5 7.2 7 8-4.5.8-6.2 3-7 8-.8-5-2.5-7.2-7-8 4.5-.8 6.2-3 7-8Z',
  },
  Eternal: {
    gradient: ['#E7F5FF', '#339AF0'],
    backdropPath:
      'M24 1a22.5 22.5 0 1 0 .01 0ZM24 2.8a20.7 20.7 0 1 1-.01 0ZM9 18c2 5 7 7 15 7s13-2 15-7c2 4 3 8 3 12 0 10-8 16-18 16S6 40 6 30c0-4 1-8 3-12Z',
    bodyPath: 'M24 5c2 9 14 15 14 27 0 8-6 14-14 14s-14-6-14-14C10 20 22 14 24 5Z',
    innerPath: INNER_PATH,
    corePath: SMALL_CORE_PATH,
  },
};

export function getTierColor(tierName: TierName): string {
  return TIER_ARTWORK[tierName].gradient[1];
}
