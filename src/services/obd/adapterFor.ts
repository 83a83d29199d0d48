import type { LiveFrame } from '@/engine/frames';
import type { Settings } from '@/lib/settings';

import { DemoEngineUnit } from './demo/DemoEngineUnit';
import { bleLink } from './links/ble';
import { wifiLink } from './links/wifi';
import type { Adapter } from './ObdConnection';

type AdapterSettings = Pick<Settings, 'obdMode' | 'obdDeviceId' | 'wifiHost' | 'wifiPort'>;

/** Null until the user has said which adapter to use. No address is ever assumed. */
export function adapterFor(
  { obdMode, obdDeviceId, wifiHost, wifiPort }: AdapterSettings,
  getFrame: () => LiveFrame | null,
): Adapter | null {
  if (obdMode === 'demo') {
    const unit = new DemoEngineUnit(() => {
      const frame = getFrame();
      return { speedMps: frame?.speedMps ?? 0, longG: frame?.longG ?? 0 };
    });
    return { demo: true, openLink: unit.openLink };
  }
  if (obdMode === 'ble' && obdDeviceId) return { demo: false, openLink: bleLink(obdDeviceId) };
  if (obdMode === 'wifi' && wifiHost && wifiPort) {
    return { demo: false, openLink: wifiLink(wifiHost, wifiPort) };
  }
  return null;
}
