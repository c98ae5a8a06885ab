import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While its screen is in front, Android's Back does this in place of leaving the screen. */
export function useAndroidBack(onBack: () => void): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront || Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [inFront, onBack]);
}
