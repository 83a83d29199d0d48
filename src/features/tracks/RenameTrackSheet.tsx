import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FailureNotice, FormTextField, Sheet } from '@/components/ui';
import { nameSchema } from '@/features/garage/vehicleSchema';
import { useRenameTrack } from '@/hooks/useTracks';
import type { Track } from '@/lib/model';

const trackSchema = z.object({ name: nameSchema });

interface Props {
  track: Pick<Track, 'id' | 'name'>;
  onClose: () => void;
}

export function RenameTrackSheet({ track, onClose }: Props): ReactElement {
  const { mutate, error, isPending } = useRenameTrack();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(trackSchema),
    defaultValues: { name: track.name },
  });
  const save = handleSubmit(({ name }) => mutate({ id: track.id, name }, { onSuccess: onClose }));

  return (
    <Sheet visible title="Rename track" onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Track name"
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
      <FailureNotice error={error} fallback="The name wasn’t saved. Try again." />
      <Button label="Save name" busy={isPending} onPress={save} />
    </Sheet>
  );
}
