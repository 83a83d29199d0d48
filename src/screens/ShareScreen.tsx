import { useIsFetching } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { Button, FailureNotice, QueryView, Screen } from '@/components/ui';
import { SharePreview } from '@/features/sharing/SharePreview';
import { exportTitle } from '@/features/slip/driveWords';
import { MissingDrive } from '@/features/slip/MissingDrive';
import { useDrive } from '@/hooks/useDrives';
import { useShareImage } from '@/hooks/useExports';
import type { StackProps } from '@/navigation/routes';

export function ShareScreen({ navigation, route }: StackProps<'Share'>): ReactElement {
  const query = useDrive(route.params.driveId);
  const drive = query.data;
  const image = useRef<View>(null);
  const { mutate, isPending, error } = useShareImage();
  // A template that is still loading would be captured as a spinner.
  const loading = useIsFetching() > 0;

  const footer = drive && (
    <>
      <FailureNotice error={error} fallback="The image wasn’t shared. Try again." />
      <Button
        label="Share"
        icon="share-outline"
        busy={isPending || loading}
        onPress={() => image.current && mutate({ title: exportTitle(drive), view: image.current })}
      />
    </>
  );

  return (
    <Screen title="Share image" onBack={navigation.goBack} footer={footer}>
      <QueryView query={query} empty={<MissingDrive />}>
        {(loaded) => <SharePreview drive={loaded} imageRef={image} />}
      </QueryView>
    </Screen>
  );
}
