/** Every query's key. What a query gives depends on `isPro` wherever a 0-60 can be withheld. */
export const queryKeys = {
  /** Lists and results, which any write can change. */
  records: ['records'] as const,
  driveList: (isPro: boolean) => ['records', 'driveList', isPro] as const,
  drive: (id: string, isPro: boolean) => ['records', 'drive', id, isPro] as const,
  vehicles: ['records', 'vehicles'] as const,
  bests: (vehicleId: string | null, exceptDriveId: string | null, isPro: boolean) =>
    ['records', 'bests', vehicleId, exceptDriveId, isPro] as const,
  tracks: ['records', 'tracks'] as const,
  faultCodes: ['records', 'faultCodes'] as const,

  /** Samples, which are large and never change. */
  traces: ['traces'] as const,
  trace: (id: string, isPro: boolean) => ['traces', id, isPro] as const,

  permissions: ['permissions'] as const,
  offers: ['offers'] as const,
  storeOutcome: ['storeOutcome'] as const,
};
