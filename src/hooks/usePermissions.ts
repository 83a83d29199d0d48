import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { queryKeys } from '@/lib/queryKeys';
import { foreground } from '@/services/sensors/foreground';
import {
  openSystemSettings,
  readPermissions,
  requestLocationPermission,
  requestMotionPermission,
  type Permissions,
} from '@/services/sensors/permissions';

interface PermissionControls {
  /** `unknown` until the system has answered. */
  location: Permissions['location'] | 'unknown';
  motion: Permissions['motion'] | 'unknown';
  /** These resolve once the state above is up to date, and never reject. */
  requestLocation(): Promise<void>;
  requestMotion(): Promise<void>;
  openSettings(): Promise<void>;
}

export function usePermissions(): PermissionControls {
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: queryKeys.permissions,
    queryFn: readPermissions,
  });

  const { refresh, ...commands } = useMemo(() => {
    const reread = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey: queryKeys.permissions });
    return {
      refresh: reread,
      requestLocation: () => requestLocationPermission().then(reread, reread),
      requestMotion: () => requestMotionPermission().then(reread, reread),
      openSettings: () => openSystemSettings().then(reread, reread),
    };
  }, [queryClient]);

  // The user may be coming back from the system's settings.
  useEffect(() => foreground.subscribe(refresh), [refresh]);

  const unanswered = isError ? 'undetermined' : 'unknown';
  return { location: unanswered, motion: unanswered, ...data, ...commands };
}
