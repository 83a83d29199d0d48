/** Long work awaits this between its steps, so that taps and frames get their turn. */
export const letScreenUpdate = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 0));
