import { Engine } from '@/engine/Engine';
import type { DriveResult } from '@/engine/results';
import type { Database } from '@/services/database/Database';
import {
  listUnfinishedIds,
  readHeader,
  readPacked,
  readProgress,
} from '@/services/database/driveReads';
import type { DriveHeader } from '@/services/database/driveWrites';
import { unpackReadings } from '@/services/database/packedReadings';
import { unpackSamples } from '@/services/database/packedSamples';

import { DriveDraft } from './DriveDraft';
import { concludeDrive, isRun, optionsOf, type EngineHistory } from './ending';
import type { Pipeline } from './Session';

/** Less than this is a drive that was started by hand and never went anywhere. */
const MIN_DISTANCE_M = 5;

interface Salvage {
  result: DriveResult | null;
  engineHistory: EngineHistory;
}

/** A run has no results until it is smoothed, so its readings go through a fresh engine. */
function replayRun(header: DriveHeader, readings: string, samples: string): Salvage {
  let result: DriveResult | null = null;
  const engine = new Engine({ ...optionsOf(header), knownCourses: [] }, (event) => {
    if (event.type === 'driveEnded') result = event.result;
  });
  engine.setGreenLight(header.greenLightS);
  for (const reading of unpackReadings(readings)) engine.push(reading);
  engine.finish();
  const engineHistory = unpackSamples(samples).map((values) => ({ tMs: values.tMs, values }));
  return { result, engineHistory };
}

async function salvageRun(database: Database, header: DriveHeader): Promise<Salvage> {
  const readings = await database.read((sql) => readPacked(sql, 'readings', header.id));
  const samples = await database.read((sql) => readPacked(sql, 'samples', header.id));
  try {
    return replayRun(header, readings.join(''), samples.join(''));
  } catch {
    // This may be what closed the app, and it would fail again at every launch.
    return takeLastSave(database, header);
  }
}

/** Other drives save their totals and laps as they go, so any length recovers at once. */
async function takeLastSave(database: Database, header: DriveHeader): Promise<Salvage> {
  const progress = await database.read((sql) => readProgress(sql, header.id));
  const result: DriveResult = {
    ...progress,
    mode: header.mode,
    startS: header.startS,
    slopePct: null,
    slopeWarning: false,
    invalidReason: null,
    measurements: [],
    smoothedSamples: null,
  };
  return { result: progress.distanceM < MIN_DISTANCE_M ? null : result, engineHistory: [] };
}

/** Finishes the drives that were being recorded when the app was last closed. */
export async function recoverDrives(pipeline: Pipeline): Promise<void> {
  const { database, writer } = pipeline;
  const ids = await database.read(async (sql) =>
    (await listUnfinishedIds(sql)).filter((id) => !writer.find(id)),
  );
  for (const id of ids) {
    const header = await database.read((sql) => readHeader(sql, id));
    const salvage = isRun(header) ? salvageRun : takeLastSave;
    const { result, engineHistory } = await salvage(database, header);
    const draft = new DriveDraft(header);
    draft.ending = result
      ? { ...concludeDrive(header, result, engineHistory, pipeline), recovered: true }
      : 'dropped';
    writer.add(draft);
    await writer.save();
  }
}
