import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** The location database's licence asks for these words and this link beside every location. */
export function LocationCredit(): ReactElement {
  return (
    <Tappable role="link" style={styles.link} onPress={() => Linking.openURL('https://db-ip.com')}>
      <AppText variant="caption" muted style={styles.words}>
        IP Geolocation by DB-IP
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center' },
  words: { textDecorationLine: 'underline' },
});
