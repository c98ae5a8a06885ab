import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver read a message when it appears or changes. React Native implements `aria-live` only
 * on Android and the web, where it does the same.
 */
export function Announcement({ message }: { message: string }): null {
  const screen = use(NavigationContext);
  const spoken = useRef<string>(null);
  useEffect(() => {
    if (Platform.OS !== 'ios' || screen?.isFocused() === false || spoken.current === message)
      return;
    // A change cuts in, so that a figure which counts builds no backlog.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: spoken.current === null,
    });
    spoken.current = message;
  }, [message, screen]);
  return null;
}
