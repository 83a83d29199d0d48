import type { DriveMode } from '@/engine/options';
import { useRecorderStatus } from '@/hooks/useRecorder';
import { useSetting } from '@/hooks/useSettings';

/** The chosen mode, unless a demo of another is playing. */
export function useActiveMode(): DriveMode {
  const chosen = useSetting('mode');
  return useRecorderStatus(({ demoMode }) => demoMode) ?? chosen;
}
