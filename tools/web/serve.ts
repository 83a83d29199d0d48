import { createServer } from 'node:http';

import sirv from 'sirv';

import { WEB_BUILD, WEB_HOST, WEB_PORT } from './settings';

createServer(sirv(WEB_BUILD, { dev: true })).listen(WEB_PORT, WEB_HOST);
