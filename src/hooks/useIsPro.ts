import { usePlan } from './usePlan';

export const useIsPro = (): boolean => usePlan().isPro;
