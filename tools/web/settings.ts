import which from 'which';

/** The folder that `expo export --platform web` wrote. */
export const WEB_BUILD = process.env.WEB_BUILD ?? 'dist';
export const WEB_PORT = Number(process.env.WEB_PORT ?? 8099);
export const WEB_HOST = '127.0.0.1';
export const WEB_ORIGIN = `http://${WEB_HOST}:${WEB_PORT}`;

export const BROWSER = { executablePath: which.sync(process.env.CHROMIUM ?? 'chromium') };
