import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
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
  const field = { control, onSubmitEditing: () => void connect() };

  return (
    <>
      <FormTextField
        {...field}
        name="wifiHost"
        label="Host"
        hint="Join the adapter’s Wi-Fi network first. Its address is on its label or in its manual."
        inputMode="url"
        autoCapitalize="none"
      />
      <FormTextField {...field} name="wifiPort" label="Port" inputMode="numeric" />
      <Button label="Connect" onPress={() => void connect()} />
    </>
  );
}
