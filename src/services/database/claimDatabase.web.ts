import { UserFacingError } from '@/lib/errors';

const LOCK_NAME = 'drives-database';
/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 2000;

let claimed = false;

/**
 * Only one tab can open the database, and expo-sqlite's worker never recovers from a failed try.
 * So a tab first takes a lock, which it holds until it closes.
 */
export function claimDatabase(): Promise<void> {
  if (claimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        claimed = true;
        resolve();
        return new Promise<never>(() => {});
      })
      .catch((cause: unknown) => {
        const message = 'Your drives are open in another tab. Close it to use them here.';
        reject(new UserFacingError(message, { cause }));
      });
  });
}
