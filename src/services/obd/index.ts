import { ObdConnection } from './ObdConnection';

export const obd = new ObdConnection();
