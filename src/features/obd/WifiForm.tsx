import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, TextField } from '@/components/ui';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { settingsSchema } from '@/lib/settings';

const USUAL_PORT = 35000;
const storedPort = settingsSchema.shape.wifiPort;

const addressSchema = z.object({
  wifiHost: z
    .string()
    .trim()
    .refine(
      // Digits and dots alone would pass as a host name, so they must make a whole address.
      (host) => (/^[\d.]*$/.test(host) ? z.ipv4() : z.hostname()).safeParse(host).success,
      'Enter the adapter’s IP address or host name.',
    ),
  wifiPort: z
    .string()
    .transform((text) => storedPort.parse(Number(text)))
    .pipe(z.number('Enter a port from 1 to 65535.')),
});

const FIELDS = [
  {
    name: 'wifiHost',
    label: 'Host',
    hint: 'Join the adapter’s Wi-Fi network first. Its address is on its label or in its manual.',
    inputMode: 'url',
  },
  { name: 'wifiPort', label: 'Port', hint: undefined, inputMode: 'numeric' },
] as const;

export function WifiForm(): ReactElement {
  const host = useSetting('wifiHost');
  const port = useSetting('wifiPort');
  const changeSettings = useChangeSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: { wifiHost: host ?? '', wifiPort: String(port ?? USUAL_PORT) },
  });
  const connect = handleSubmit((address) => {
    Keyboard.dismiss();
    changeSettings(address);
  });

  return (
    <>
      {FIELDS.map(({ name, ...input }) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState }) => (
            <TextField
              {...input}
              ref={field.ref}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              onSubmitEditing={() => void connect()}
              error={fieldState.error?.message}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        />
      ))}
      <Button label="Connect" onPress={() => void connect()} />
    </>
  );
}
