import { UserFacingError } from '@/lib/errors';
import type {
  DriveDetail,
  DriveListItem,
  DriveTrace,
  FaultCode,
  Track,
  Vehicle,
  VehicleBests,
  VehicleInput,
} from '@/lib/model';
import { readBestCandidates } from '@/services/database/bests';
import type { SqlConnection } from '@/services/database/connection';
import { listDrives, readDrive, readHeader, readPacked } from '@/services/database/driveReads';
import { deleteDrive, type DriveHeader } from '@/services/database/driveWrites';
import { listFaultCodes, replaceFaultCodes } from '@/services/database/faultCodes';
import { unpackSamples } from '@/services/database/packedSamples';
import { deleteTrack, listTracks, renameTrack } from '@/services/database/tracks';
import { addVehicle, deleteVehicle, listVehicles, editVehicle } from '@/services/database/vehicles';

import { csvParts } from './csvParts';
import { detailOf } from './ending';
import type { Pipeline } from './Session';
import { checkMayExport, shownBests, shownDrive, shownListItem, shownTrace } from './withholding';

const NO_BESTS: VehicleBests = { measurements: [], splits: [], laps: [] };

/** Everything that screens read from storage or change in it. */
export class Library {
  constructor(
    private readonly pipeline: Pipeline,
    private readonly discardLiveDrives: () => void,
  ) {}

  async driveList(isPro: boolean): Promise<DriveListItem[]> {
    return (await this.read(listDrives)).map((item) => shownListItem(item, isPro));
  }

  /** A drive that storage has refused still has its slip. */
  async drive(id: string, isPro: boolean): Promise<DriveDetail | null> {
    await this.pipeline.writer.settled();
    const draft = this.pipeline.writer.find(id);
    const drive =
      draft?.ending && draft.ending !== 'dropped'
        ? detailOf(draft.header, draft.ending)
        : await this.read((sql) => readDrive(sql, id));
    return drive && shownDrive(drive, isPro);
  }

  async trace(id: string, isPro: boolean): Promise<DriveTrace> {
    const { header, blocks } = await this.series('samples', id);
    return shownTrace(unpackSamples(blocks.join('')), header.withheld, isPro);
  }

  /** The drive in the recording format. An hour is over 10 MB, so it is made a part at a time. */
  async recordingParts(id: string, isPro: boolean): Promise<Generator<string>> {
    const { header, blocks } = await this.series('readings', id);
    checkMayExport(header.withheld, isPro);
    return csvParts(header, blocks);
  }

  async deleteDrive(id: string): Promise<void> {
    this.pipeline.writer.forget(id);
    await this.write((sql) => deleteDrive(sql, id));
    // If this fails, SQLite folds the log in by itself later.
    await this.pipeline.database.emptyLog().catch(() => {});
  }

  async bests(
    vehicleId: string | null,
    exceptDriveId: string | null,
    isPro: boolean,
  ): Promise<VehicleBests> {
    if (vehicleId === null) return NO_BESTS;
    const candidates = await this.read((sql) => readBestCandidates(sql, vehicleId, exceptDriveId));
    return shownBests(candidates, isPro);
  }

  vehicles(): Promise<Vehicle[]> {
    return this.read(listVehicles);
  }

  addVehicle(input: VehicleInput): Promise<Vehicle> {
    return this.write((sql) => addVehicle(sql, this.pipeline.newId(), input));
  }

  editVehicle(id: string, input: VehicleInput): Promise<void> {
    return this.write((sql) => editVehicle(sql, id, input));
  }

  deleteVehicle(id: string): Promise<void> {
    return this.write((sql) => deleteVehicle(sql, id));
  }

  tracks(): Promise<Track[]> {
    return this.read(listTracks);
  }

  renameTrack(id: string, name: string): Promise<void> {
    return this.write((sql) => renameTrack(sql, id, name));
  }

  async deleteTrack(id: string): Promise<void> {
    await this.write((sql) => deleteTrack(sql, id));
    this.pipeline.courses.forget(id);
  }

  faultCodes(): Promise<FaultCode[]> {
    return this.read(listFaultCodes);
  }

  saveFaultCodes(vehicleId: string | null, codes: readonly string[]): Promise<void> {
    return this.write((sql) => replaceFaultCodes(sql, vehicleId, codes));
  }

  async deleteAll(): Promise<void> {
    const { writer, courses, database } = this.pipeline;
    this.discardLiveDrives();
    writer.forgetAll();
    await database.erase();
    courses.forgetAll();
  }

  private async series(
    table: 'readings' | 'samples',
    id: string,
  ): Promise<{ header: DriveHeader; blocks: string[] }> {
    return this.read(async (sql) => {
      if (this.pipeline.writer.find(id)) {
        throw new UserFacingError('This drive is not saved yet. Free some space and try again.');
      }
      return { header: await readHeader(sql, id), blocks: await readPacked(sql, table, id) };
    });
  }

  /** Waits for the writer, so that a drive which has just ended is there. */
  private async read<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    await this.pipeline.writer.settled();
    return this.pipeline.database.read(work);
  }

  private write<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.pipeline.database.write(work);
  }
}
