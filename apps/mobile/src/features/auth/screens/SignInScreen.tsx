import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { failedWith } from '@/lib/api-error';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import {
  AppText,
  Banner,
  BrandMark,
  Button,
  FormFailure,
  ScrollPage,
  TextField,
} from '@/shared/components';
import { carryEmail, useSession } from '@/stores/session';
import { SignInFooter } from '../components/SignInFooter';
import { useSignIn } from '../hooks/use-sign-in';
import { authStrings } from '../strings';

export function SignInScreen(): ReactElement {
  const { t } = useStrings(authStrings);
  const navigation = useNavigation();
  const notice = useSession((session) => session.notice);
  const form = useSignIn();
  const passwordInput = useRef<TextInput>(null);
  const mustReset = failedWith(form.failure, 'password_reset_required');
  const leaveFor = (screen: 'Register' | 'ForgotPassword'): void => {
    carryEmail(form.values.email);
    navigation.navigate(screen);
  };
  return (
    <ScrollPage plain>
      <View style={styles.middle}>
        <View style={styles.brand}>
          <BrandMark />
          <AppText variant="title" style={styles.name}>
            Rigdeck
          </AppText>
          <AppText muted centered>
            {t('tagline')}
          </AppText>
        </View>
        {notice && !form.formError && <Banner tone="info" message={t(notice)} />}
        <TextField label={t('email')} kind="email" next={passwordInput} {...form.field('email')} />
        <View>
          <TextField
            ref={passwordInput}
            label={t('password')}
            kind="password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
            {...form.field('password')}
          />
          <Button
            variant="plain"
            label={t('forgotPassword')}
            style={styles.forgot}
            onPress={() => leaveFor('ForgotPassword')}
          />
        </View>
        <FormFailure
          form={form}
          action={
            mustReset ? { label: t('reset'), onPress: () => leaveFor('ForgotPassword') } : undefined
          }
        />
        <Button label={t('signIn')} busy={form.busy} onPress={form.submit} />
        <View style={styles.register}>
          <AppText muted>{t('newHere')}</AppText>
          <Button variant="plain" label={t('createAccount')} onPress={() => leaveFor('Register')} />
        </View>
      </View>
      <SignInFooter />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.sm },
  brand: { alignItems: 'center', paddingVertical: space.lg },
  name: { marginTop: space.md },
  forgot: { alignSelf: 'flex-end' },
  register: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
