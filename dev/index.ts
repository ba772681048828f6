import Feather from '@expo/vector-icons/Feather';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createElement } from 'react';

import { fonts } from '@/constants/typography';

import { loadServices } from './preview/persistence';
import { Preview } from './preview/Preview';
import { PreviewController } from './preview/previewController';
import './preview/preview.css';

declare global {
  interface Window {
    /**
     * Lets a browser test or a screenshot script arrange any state: change
     * `thricePreview.services`, then call `thricePreview.relaunchApp()`.
     */
    thricePreview: PreviewController;
  }
}

async function startPreview(): Promise<void> {
  // The iOS build embeds these fonts, so the app does not load them.
  await loadAsync({
    [fonts.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
    [fonts.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
    [fonts.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
    [fonts.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
    [fonts.display]: require('@/assets/fonts/BebasNeue-Regular.ttf'),
    ...Feather.font,
  });
  const controller = new PreviewController(await loadServices());
  window.thricePreview = controller;
  registerRootComponent(() => createElement(Preview, { controller }));
}

void startPreview();
