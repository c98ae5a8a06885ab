import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { carryEmail, useSession } from '@/stores/session';

export type WayOn = 'SignIn' | 'Register' | 'ForgotPassword';

/** For the screens that start a verification. Its screen exists only once it has started. */
export function useOpenVerification(): void {
  const navigation = useNavigation();
  const challengeId = useSession((session) => session.pending?.challenge.challengeId);
  useEffect(() => {
    if (challengeId) navigation.navigate('Verify');
  }, [challengeId, navigation]);
}

/** Leaving the screen in any way drops its verification. */
export function useLeaveVerification(email: string): (to: WayOn) => void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (useSession.getState().phase === 'signedOut') useSession.setState({ pending: null });
      }),
    [navigation],
  );
  return (to) => {
    carryEmail(email);
    const names = new Set<WayOn>(['SignIn', to]);
    navigation.reset({ routes: [...names].map((name) => ({ name })) });
  };
}
