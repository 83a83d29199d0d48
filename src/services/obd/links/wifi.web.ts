import { needsPhone, type OpenLink } from './link';

export const wifiLink = (_host: string, _port: number): OpenLink => needsPhone;
