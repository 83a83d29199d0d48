/** A browser has no background location. */
export function registerLocationTask(): void {}
