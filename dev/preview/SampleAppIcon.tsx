import type { ReactElement } from 'react';

import { AppIcon } from '../appLabel.fake';
import type { SampleApp } from '../sampleApps';
import { createToken, FIRST_GRANT_NUMBER } from '../screenTime/sampleTokens';

interface SampleAppIconProps {
  app: SampleApp;
  size: number;
}

export function SampleAppIcon({ app, size }: SampleAppIconProps): ReactElement {
  return <AppIcon token={createToken(app.id, FIRST_GRANT_NUMBER)} size={size} />;
}
