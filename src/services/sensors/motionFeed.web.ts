/** expo-sensors gives a browser's orientation angles in place of acceleration, so none is used. */
export function feedMotion(): void {}
