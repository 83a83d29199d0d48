export const requestLiveActivityPermission = (): Promise<void> => Promise.resolve();
