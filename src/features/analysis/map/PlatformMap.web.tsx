// react-native-maps crashes a web page on import.
export const hasPlatformMap = (): boolean => false;

export const PlatformMap = (): null => null;
