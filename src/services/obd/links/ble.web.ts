import { needsPhone, type OpenLink } from './link';

export const bleLink = (_deviceId: string): OpenLink => needsPhone;
