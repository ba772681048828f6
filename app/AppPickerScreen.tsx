import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { AuthorizationBanner } from '@/components/AuthorizationBanner';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { useDiscardPrompt } from '@/components/overlay/useDiscardPrompt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LockedAppList } from '@/components/selection/LockedAppList';
import { SelectionGuide } from '@/components/selection/SelectionGuide';
import { SelectionIntro } from '@/components/selection/SelectionIntro';
import { useSelectionEditor } from '@/components/selection/useSelectionEditor';
import { selectIsAuthorized, selectSelection } from '@/store/selectors';

import type { RootScreenProps } from './routes';

export function AppPickerScreen({ navigation }: RootScreenProps<'AppPicker'>): ReactElement {
  const selection = useSelector(selectSelection);
  const isAuthorized = useSelector(selectIsAuthorized);
  const { pickApps, hasDraft, discardDraft, errorMessage } = useSelectionEditor(() =>
    navigation.popTo('Tabs', { screen: 'Home' }),
  );
  useDiscardPrompt(hasDraft, selectSelection);

  return (
    <Screen
      header={<ScreenHeader title="Locked apps" onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorText message={errorMessage} align="center" />
          <Button
            label={hasDraft ? 'Review unsaved changes' : 'Choose apps'}
            isDisabled={!isAuthorized}
            onPress={pickApps}
          />
        </>
      }
    >
      <AuthorizationBanner onGranted={discardDraft} />
      {selection.entries.length === 0 ? (
        <SelectionIntro />
      ) : (
        <>
          <SelectionGuide />
          <LockedAppList selection={selection} />
        </>
      )}
    </Screen>
  );
}
