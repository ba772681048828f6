import { memo, type ReactElement } from 'react';

import { App } from '@/app/App';

import { getSampleApp } from '../sampleApps';
import { ControlsButton } from './controls/ControlsButton';
import { ControlsPage } from './controls/ControlsPage';
import { Layer } from './Layer';
import type { PreviewController } from './previewController';
import type { PreviewState } from './previewState';
import { ActivityPicker } from './system/ActivityPicker';
import { NotificationBanner } from './system/NotificationBanner';
import { SampleAppPage } from './system/SampleAppPage';
import { SettingsPage } from './system/SettingsPage';
import { Shield } from './system/Shield';
import { SystemBars } from './system/SystemBars';

/** Preview state changes must not render the app. */
const MemoizedApp = memo(App);

interface PhoneScreenProps {
  controller: PreviewController;
  state: PreviewState;
  hasCollapsedControls: boolean;
}

/** Stacks the app and the system's views, from back to front. */
export function PhoneScreen({
  controller,
  state,
  hasCollapsedControls,
}: PhoneScreenProps): ReactElement {
  const { launchId, foregroundApp, pickerInitialIds, bannerNotification } = state;
  const areControlsOpen = hasCollapsedControls && state.areControlsOpen;
  const sampleApp = foregroundApp.kind === 'sampleApp' && getSampleApp(foregroundApp.sampleAppId);
  const isShielded = sampleApp && state.shieldedAppIds.includes(sampleApp.id);

  return (
    <>
      <Layer isCovered={areControlsOpen}>
        <Layer isCovered={foregroundApp.kind !== 'thrice'}>
          <Layer isCovered={pickerInitialIds !== null} testID="app">
            {launchId !== null && <MemoizedApp key={launchId} services={controller.services} />}
          </Layer>
          {pickerInitialIds && (
            <ActivityPicker
              initialIds={pickerInitialIds}
              onClose={(sampleAppIds) => controller.closePicker(sampleAppIds)}
            />
          )}
        </Layer>
        {foregroundApp.kind === 'settings' && (
          <SettingsPage controller={controller} state={state} />
        )}
        {sampleApp && !isShielded && (
          <SampleAppPage app={sampleApp} onClose={() => controller.openThrice()} />
        )}
        {isShielded && (
          <Shield
            content={state.shieldContent}
            canNotify={state.notificationPermission === 'granted'}
            onOpenThrice={() => controller.services.notifications.postShieldNotification()}
            onClose={() => controller.openThrice()}
          />
        )}
      </Layer>
      {areControlsOpen && <ControlsPage controller={controller} state={state} />}
      {bannerNotification && !areControlsOpen && (
        <NotificationBanner
          notification={bannerNotification}
          onOpen={() => controller.openNotification()}
          onDismiss={controller.dismissBanner}
        />
      )}
      <SystemBars time={state.time}>
        {hasCollapsedControls && (
          <ControlsButton
            isOpen={areControlsOpen}
            onPress={() => controller.setControlsOpen(!areControlsOpen)}
          />
        )}
      </SystemBars>
    </>
  );
}
