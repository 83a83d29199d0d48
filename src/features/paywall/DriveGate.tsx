import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { EmptyView, LoadingView, Screen } from '@/components/ui';
import { useDriveList } from '@/hooks/useDrives';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';

import { LOCK_REASONS } from './proWords';

interface Props {
  driveId: string;
  children: ReactElement;
}

/** Keeps a locked drive closed, whichever link led to it. */
export function DriveGate({ driveId, children }: Props): ReactNode {
  const navigation = useNavigation();
  const plan = usePlan();
  const openPaywall = useOpenPaywall();
  const { data: drives = [], isPending } = useDriveList();

  if (isPending && !plan.isPro) return <LoadingView />;
  // A drive that is not listed yet is the newest of all.
  if (plan.allowsDrive(drives.findIndex(({ id }) => id === driveId))) return children;
  return (
    <Screen title="Locked drive" onBack={navigation.goBack}>
      <EmptyView
        icon="lock-closed-outline"
        title="This drive needs Pro"
        message={LOCK_REASONS.history}
        action={{ label: 'Get Pro', onPress: () => openPaywall('history') }}
      />
    </Screen>
  );
}
