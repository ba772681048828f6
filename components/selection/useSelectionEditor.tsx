import { useState } from 'react';
import { useStore } from 'react-redux';

import { useOverlay } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import type { Token } from '@/domain/records';
import { applyPick, isPendingRemoval } from '@/domain/selection';
import { countTokens, decodeTokens } from '@/domain/tokens';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { saveSelection } from '@/store/actions/selection';
import type { RootState } from '@/store/createAppStore';
import { selectCollections, selectSelection } from '@/store/selectors';
import { getErrorMessage } from '@/utils/errorMessage';
import { formatTokenCounts } from '@/utils/formatCount';

import { AppIconStrip } from '../AppIconStrip';
import { MessageSheet } from '../overlay/MessageSheet';

interface SelectionEditor {
  /** Opens the system picker and saves its result. A rejected pick is kept for the next call. */
  pickApps: () => Promise<void>;
  hasDraft: boolean;
  discardDraft: () => void;
  errorMessage: string | null;
}

export function useSelectionEditor(onSaved?: () => void): SelectionEditor {
  const { screenTime, clock } = useServices();
  const { showSheet } = useOverlay();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const [draftTokens, setDraftTokens] = useState<Token[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(error: unknown): void {
    setErrorMessage(getErrorMessage(error));
  }

  function discardDraft(): void {
    setDraftTokens(null);
    setErrorMessage(null);
  }

  async function saveTokens(tokens: Token[]): Promise<void> {
    await dispatch(saveSelection(tokens));
    discardDraft();
    onSaved?.();
  }

  async function pickApps(): Promise<void> {
    const selectedTokens = decodeTokens(selectSelection(store.getState()).selectionToken);
    const tokens = await screenTime.presentPicker(draftTokens ?? selectedTokens);
    if (!tokens) return;
    setDraftTokens(tokens);
    setErrorMessage(null);

    const { entries } = applyPick(selectCollections(store.getState()), tokens, clock.getNow());
    const deferredTokens = entries
      .filter((entry) => isPendingRemoval(entry) && selectedTokens.includes(entry.token))
      .map((entry) => entry.token);
    if (deferredTokens.length === 0) return saveTokens(tokens);

    showSheet(
      <MessageSheet
        artwork={<AppIconStrip tokens={deferredTokens} />}
        title={`Remove ${formatTokenCounts(countTokens(deferredTokens))} tomorrow?`}
        message="What you remove stays locked until you open Thrice after midnight, outside any schedule or focus session."
        confirmAction={{
          label: 'Save changes',
          onPress: () => saveTokens(tokens).catch(showError),
        }}
        dismissLabel="Go back"
      />,
    );
  }

  return {
    pickApps: () => pickApps().catch(showError),
    hasDraft: draftTokens !== null,
    discardDraft,
    errorMessage,
  };
}
