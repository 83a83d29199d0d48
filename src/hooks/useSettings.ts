import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Settings } from '@/lib/settings';
import { selectSettings } from '@/state/selectors';
import { settingsChanged } from '@/state/settings';
import type { RootState } from '@/state/store';

/** The value in force: a choice that needs Pro reads as its default without it. */
export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useSelector((state: RootState) => selectSettings(state)[key]);

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useDispatch();
  return useCallback((changes) => void dispatch(settingsChanged(changes)), [dispatch]);
}

export const useSettingsUnsaved = (): boolean =>
  useSelector((state: RootState) => state.storageHealth.writeFailed);
