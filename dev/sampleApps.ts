import type Feather from '@expo/vector-icons/Feather';

export type Glyph = keyof typeof Feather.glyphMap;

export interface SampleApp {
  /** The name in lowercase. */
  id: string;
  name: string;
  glyph: Glyph;
  gradient: readonly [string, string];
  isWebsite: boolean;
}

export interface SampleCategory {
  name: string;
  glyph: Glyph;
  apps: SampleApp[];
}

const GRADIENTS = {
  orchid: ['#F783AC', '#9C36B5'],
  ocean: ['#3BC9DB', '#1864AB'],
  sky: ['#74C0FC', '#3B5BDB'],
  coral: ['#FF8787', '#C92A2A'],
  orange: ['#FFC078', '#E8590C'],
  emerald: ['#8CE99A', '#087F5B'],
  violet: ['#B197FC', '#5F3DC4'],
  amber: ['#FFD43B', '#E67700'],
  rose: ['#FAA2C1', '#C2255C'],
  teal: ['#63E6BE', '#0B7285'],
  lime: ['#A9E34B', '#2B8A3E'],
  slate: ['#ADB5BD', '#343A40'],
} as const;

function createApp(name: string, glyph: Glyph, gradientName: keyof typeof GRADIENTS): SampleApp {
  const isWebsite = name.endsWith('.example');
  return { id: name.toLowerCase(), name, glyph, gradient: GRADIENTS[gradientName], isWebsite };
}

export const SAMPLE_CATEGORIES: SampleCategory[] = [
  {
    name: 'Most used',
    glyph: 'trending-up',
    apps: [
      createApp('Glimpse', 'camera', 'orchid'),
      createApp('Loop', 'music', 'ocean'),
      createApp('Chirp', 'at-sign', 'sky'),
      createApp('Clips', 'play', 'coral'),
      createApp('Forum', 'message-circle', 'orange'),
      createApp('Arcade', 'target', 'emerald'),
    ],
  },
  {
    name: 'Social',
    glyph: 'users',
    apps: [
      createApp('Huddlo', 'users', 'violet'),
      createApp('Pingo', 'send', 'sky'),
      createApp('Swoonly', 'heart', 'rose'),
      createApp('Pinwall', 'bookmark', 'coral'),
      createApp('Natterly', 'message-square', 'lime'),
      createApp('Snapdash', 'zap', 'amber'),
      createApp('Nearbee', 'map-pin', 'teal'),
      createApp('Workweave', 'briefcase', 'ocean'),
      createApp('Hashling', 'hash', 'slate'),
      createApp('Grinly', 'smile', 'orange'),
    ],
  },
  {
    name: 'Entertainment',
    glyph: 'film',
    apps: [
      createApp('Bingely', 'tv', 'coral'),
      createApp('Reelhouse', 'film', 'violet'),
      createApp('Podlark', 'mic', 'orchid'),
      createApp('Streamlet', 'cast', 'ocean'),
      createApp('Vinylo', 'disc', 'slate'),
      createApp('Earmuse', 'headphones', 'emerald'),
      createApp('Wavelo', 'radio', 'orange'),
      createApp('Livewick', 'video', 'rose'),
      createApp('Memeo', 'image', 'amber'),
      createApp('Bassly', 'speaker', 'teal'),
    ],
  },
  {
    name: 'Games',
    glyph: 'award',
    apps: [
      createApp('Blockaroo', 'grid', 'sky'),
      createApp('Hexling', 'hexagon', 'amber'),
      createApp('Starhop', 'star', 'violet'),
      createApp('Questly', 'compass', 'teal'),
      createApp('Siegelet', 'shield', 'slate'),
      createApp('Dartling', 'crosshair', 'coral'),
      createApp('Rallyo', 'flag', 'lime'),
      createApp('Cratefall', 'box', 'orange'),
      createApp('Triviary', 'help-circle', 'orchid'),
      createApp('Wordwick', 'type', 'emerald'),
    ],
  },
  {
    name: 'Shopping & food',
    glyph: 'shopping-bag',
    apps: [
      createApp('Cartly', 'shopping-cart', 'orange'),
      createApp('Haulo', 'shopping-bag', 'rose'),
      createApp('Dealbird', 'tag', 'lime'),
      createApp('Bidwick', 'dollar-sign', 'emerald'),
      createApp('Parcelo', 'package', 'amber'),
      createApp('Munchlet', 'coffee', 'coral'),
      createApp('Giftling', 'gift', 'orchid'),
      createApp('Dropcrate', 'truck', 'sky'),
    ],
  },
  {
    name: 'News & reading',
    glyph: 'book-open',
    apps: [
      createApp('Headliner', 'file-text', 'slate'),
      createApp('Skimly', 'rss', 'orange'),
      createApp('Pagelark', 'book-open', 'teal'),
      createApp('Tickerly', 'trending-up', 'emerald'),
      createApp('Scorewick', 'activity', 'coral'),
      createApp('Panelo', 'layout', 'violet'),
      createApp('Factling', 'globe', 'ocean'),
      createApp('Cloudlark', 'cloud', 'sky'),
    ],
  },
  {
    name: 'Utilities',
    glyph: 'tool',
    apps: [
      createApp('Mailwick', 'mail', 'sky'),
      createApp('Routely', 'navigation', 'lime'),
      createApp('Coinkeep', 'credit-card', 'teal'),
      createApp('Keyling', 'key', 'slate'),
      createApp('Jotlark', 'edit-3', 'amber'),
      createApp('Datewick', 'calendar', 'coral'),
    ],
  },
  {
    name: 'Websites',
    glyph: 'globe',
    apps: [
      createApp('news.example', 'globe', 'slate'),
      createApp('video.example', 'globe', 'coral'),
      createApp('shop.example', 'globe', 'amber'),
      createApp('forum.example', 'globe', 'ocean'),
    ],
  },
];

export const SAMPLE_APPS_AND_WEBSITES = SAMPLE_CATEGORIES.flatMap((category) => category.apps);
const SAMPLE_APPS = SAMPLE_APPS_AND_WEBSITES.filter((app) => !app.isWebsite);

export function getSampleApp(sampleAppId: string): SampleApp {
  const app = SAMPLE_APPS_AND_WEBSITES.find(({ id }) => id === sampleAppId);
  if (!app) throw new Error(`sampleAppId must name a sample app; received ${sampleAppId}`);
  return app;
}

/** Returns the ids of the first `appCount` apps. */
export function getSampleAppIds(appCount: number): string[] {
  return SAMPLE_APPS.slice(0, appCount).map((app) => app.id);
}
