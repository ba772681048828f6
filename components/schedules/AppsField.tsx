import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { useServices } from '@/context/ServicesContext';
import { getOwnTokens, isOwnSelectionVoid } from '@/domain/schedule';
import type { ScheduleValues } from '@/domain/scheduleSchema';
import { countTokens, encodeTokens } from '@/domain/tokens';
import { selectSelection } from '@/store/selectors';
import { getErrorMessage } from '@/utils/errorMessage';
import { formatTokenCounts } from '@/utils/formatCount';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { LinkRow } from '../LinkRow';
import { VOID_SELECTION_MESSAGE } from './voidSelectionMessage';

interface AppsFieldProps {
  control: Control<ScheduleValues>;
  /** A template's request to pick apps, shown until the schedule has its own selection. */
  prompt: string | undefined;
}

export function AppsField({ control, prompt }: AppsFieldProps): ReactElement {
  const { screenTime } = useServices();
  const { appCount } = useSelector(selectSelection);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {
    field: { value: appSelectionToken, onChange },
  } = useController({ control, name: 'appSelectionToken' });
  const hasOwnSelection = appSelectionToken !== null;
  const isSelectionVoid = isOwnSelectionVoid({ appSelectionToken });
  const ownTokens = getOwnTokens({ appSelectionToken });

  function getSummary(): string {
    if (!hasOwnSelection) return appCount === 1 ? 'Your locked app' : `All ${appCount} locked apps`;
    if (isSelectionVoid) return VOID_SELECTION_MESSAGE;
    return `${formatTokenCounts(countTokens(ownTokens))}, plus your locked apps`;
  }

  async function pickApps(): Promise<void> {
    setErrorMessage(null);
    const tokens = await screenTime.presentPicker(ownTokens);
    if (tokens) onChange(tokens.length > 0 ? encodeTokens(tokens) : null);
  }

  return (
    <>
      <LinkRow
        icon="grid"
        title={hasOwnSelection ? 'Apps' : (prompt ?? 'Apps')}
        subtitle={getSummary()}
        isHighlighted={hasOwnSelection ? isSelectionVoid : prompt !== undefined}
        onPress={() => pickApps().catch((error) => setErrorMessage(getErrorMessage(error)))}
      />
      <ErrorText message={errorMessage} />
      <AppText variant="caption" color={colors.labelTertiary}>
        While it’s active, nothing can be unlocked. Apps you pick here lock too, even ones that are
        otherwise free.
      </AppText>
      {hasOwnSelection && (
        <Button variant="compact" label="Use only my locked apps" onPress={() => onChange(null)} />
      )}
    </>
  );
}
