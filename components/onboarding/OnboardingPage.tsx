import type { ReactElement } from 'react';

import { AnimatedFlame } from '../artwork/AnimatedFlame';
import { HeartPyramid } from '../artwork/HeartPyramid';
import { CenteredContent } from '../CenteredContent';
import { FeatureList } from '../FeatureList';
import { Headline } from '../Headline';
import { IconBadge } from '../IconBadge';
import type { RowProps } from '../Row';

interface PageContent {
  artwork: ReactElement;
  title: string;
  message: string;
  features?: RowProps[];
}

const PAGES: PageContent[] = [
  {
    artwork: <HeartPyramid />,
    title: 'Three unlocks.\nEvery day.',
    message: 'Lock the apps that eat your time. When you really want one, spend a heart.',
  },
  {
    artwork: <AnimatedFlame tierName="Blaze" size={212} />,
    title: 'Keep a heart.\nFeed the fire.',
    message: 'Save a heart and your Focus Fire rises. Spend all three and it drops.',
  },
  {
    artwork: <IconBadge name="shield" shape="circle" />,
    title: 'Yours alone.',
    message: 'No account, no server, no tracking. Everything stays on this iPhone.',
    features: [
      {
        icon: 'unlock',
        title: 'What Thrice can’t stop',
        subtitle: 'Deleting Thrice or withdrawing Screen Time access removes the locks.',
      },
      {
        icon: 'smartphone',
        title: 'Next, iOS asks for access',
        subtitle:
          'Thrice needs Screen Time access to lock apps. It never sees what you do in them.',
      },
    ],
  },
];

export const ONBOARDING_PAGE_COUNT = PAGES.length;
/** The pages, then the App Picker. */
export const ONBOARDING_STEP_COUNT = ONBOARDING_PAGE_COUNT + 1;

interface OnboardingPageProps {
  pageIndex: number;
}

export function OnboardingPage({ pageIndex }: OnboardingPageProps): ReactElement | undefined {
  const page = PAGES[pageIndex];
  return (
    page && (
      <CenteredContent gap={32}>
        {page.artwork}
        <Headline title={page.title} size={60} message={page.message} />
        {page.features && <FeatureList features={page.features} />}
      </CenteredContent>
    )
  );
}
