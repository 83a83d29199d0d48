/** A failure whose message is written for the user: what happened, and what to do next. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.';

/** The words to show for anything thrown. Other errors' messages are for programmers. */
export const messageOf = (error: unknown, fallback: string = UNEXPECTED_MESSAGE): string =>
  error instanceof UserFacingError ? error.message : fallback;
