import { requestLiveActivityPermission } from '@/services/liveActivity/permission';

export const useRequestLiveActivity = (): (() => Promise<unknown>) => requestLiveActivityPermission;
