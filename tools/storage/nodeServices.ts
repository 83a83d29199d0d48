import { randomUUID } from 'node:crypto';

import type { Reading } from '@/engine/readings';
import type { SqlConnection } from '@/services/database/connection';
import { DataServices, type Edges } from '@/services/recorder/DataServices';
import type { Library } from '@/services/recorder/Library';
import type { RecorderSettings } from '@/services/recorder/types';
import { untilAborted, type ReadingSink } from '@/services/sensors/types';

export const recordingText = async (library: Library, id: string): Promise<string> =>
  [...(await library.recordingParts(id, true))].join('');

/** The app's pipeline in plain Node, with a phone that senses whatever it is handed. */
export class NodeServices extends DataServices {
  private readonly phone: { sink?: ReadingSink };

  constructor(sql: SqlConnection, edges: Partial<Edges> = {}) {
    const phone: NodeServices['phone'] = {};
    super({
      openConnection: async () => sql,
      newId: randomUUID,
      engineValues: () => null,
      policy: {
        mayTimeLaps: () => true,
        withholdsNextZeroToSixty: () => false,
        countZeroToSixty: () => {},
      },
      phone: {
        foreground: { isActive: () => true, subscribe: () => () => {} },
        createSource: () => ({
          nowS: () => 0,
          run(sink, signal) {
            phone.sink = sink;
            return untilAborted(signal);
          },
        }),
      },
      ...edges,
    });
    this.phone = phone;
  }

  /** Senses the readings, and gives storage its turn after each fix, as real time would. */
  async sense(readings: Iterable<Reading>, settings: Partial<RecorderSettings>): Promise<void> {
    this.recorder.configure(settings);
    this.recorder.startPhone({ motion: true });
    for (const reading of readings) {
      this.phone.sink?.receive([reading]);
      if (reading.kind === 'fix') await new Promise(setImmediate);
    }
  }

  /** Records the readings from start to end, and gives the last drive's id. */
  async record(readings: Iterable<Reading>, settings: Partial<RecorderSettings>): Promise<string> {
    await this.sense(readings, settings);
    await this.shutDown();
    const { lastFinished } = this.recorder.getStatus();
    if (!lastFinished) throw new Error('The readings held no drive');
    return lastFinished.id;
  }
}
