import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, Screen, Text } from '@/components/ui';

interface Props {
  title: string;
  progress: string;
  drawing: ReactElement;
  headline: string;
  reason: string;
  allowLabel: string;
  declineLabel: string;
  /** Shows the system's prompt. Whatever its answer, the cockpit says what is missing. */
  ask: () => Promise<unknown>;
  onDone: (allowed: boolean) => void;
}

/** Gives the reason for a permission before the system asks for it. */
export function PermissionPage(props: Props): ReactElement {
  const { onDone } = props;
  const prompt = useMutation({ mutationFn: () => props.ask() });
  const footer = (
    <>
      <Button
        label={props.allowLabel}
        busy={prompt.isPending}
        onPress={() => prompt.mutate(undefined, { onSettled: () => onDone(true) })}
      />
      <Button variant="plain" label={props.declineLabel} onPress={() => onDone(false)} />
    </>
  );
  return (
    <Screen title={props.title} subtitle={props.progress} footer={footer}>
      {props.drawing}
      <Text variant="heading">{props.headline}</Text>
      <Text tone="secondary">{props.reason}</Text>
      <Text tone="secondary">It all stays on this phone: no account, no cloud, no tracking.</Text>
    </Screen>
  );
}
