import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is so large that it needs the whole width of a line. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= 1.5;
