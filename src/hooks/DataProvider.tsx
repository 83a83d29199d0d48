import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';

import { queryKeys } from '@/lib/queryKeys';
import type { DataServices } from '@/services/recorder/DataServices';

const DataContext = createContext<DataServices | null>(null);

interface Props {
  services: DataServices;
  children: ReactNode;
}

export function DataProvider({ services, children }: Props): ReactElement {
  const queryClient = useQueryClient();

  useEffect(() => {
    const unsubscribe = services.subscribeSaves(
      () => void queryClient.invalidateQueries({ queryKey: queryKeys.records }),
    );
    void services.launch();
    return () => {
      unsubscribe();
      void services.shutDown();
    };
  }, [services, queryClient]);

  return <DataContext value={services}>{children}</DataContext>;
}

export function useDataServices(): DataServices {
  const services = useContext(DataContext);
  if (!services) throw new Error('Data hooks need a DataProvider above them');
  return services;
}
