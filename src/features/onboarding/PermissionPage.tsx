import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, EmptyView, Notice, Screen, type IconName } from '@/components/ui';

interface Props {
  title: string;
  progress: string;
  icon: IconName;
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
      <EmptyView icon={props.icon} title={props.headline} message={props.reason} />
      <Notice message="It all stays on this phone. There is no account, no cloud and no tracking." />
    </Screen>
  );
}
