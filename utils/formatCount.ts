import type { TokenCounts } from '@/domain/tokens';

export function pluralizeNoun(count: number, singularNoun: string): string {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}

/** Returns `1 app` or `6 apps`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${pluralizeNoun(count, singularNoun)}`;
}

/** Returns `6 apps`, `1 website` or `6 apps and 1 website`. */
export function formatTokenCounts({ appCount, websiteCount }: TokenCounts): string {
  const apps = formatCount(appCount, 'app');
  const websites = formatCount(websiteCount, 'website');
  if (websiteCount === 0) return apps;
  return appCount === 0 ? websites : `${apps} and ${websites}`;
}
