import { StyleSheet, View } from 'react-native';
import { FORGOT_PASSWORD_URL, JOIN_URL } from '../../constants/config';
import { layout } from '../../constants/theme';
import { useDialog } from '../../context/DialogContext';
import { useLinks, useTexts } from '../../hooks';
import { Text, Touchable } from '../common';

const LINKS = { forgot: FORGOT_PASSWORD_URL, join: JOIN_URL };

export function SignInLinks() {
  const { t } = useTexts();
  const { openPage } = useLinks();
  const ask = useDialog();
  const explain = (title) => ask({ title, lines: [t('signIn.noLink')], confirm: t('common.ok') });

  return (
    <View style={styles.links}>
      {Object.entries(LINKS).map(([name, url]) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => (url ? openPage(url) : explain(t(`signIn.${name}`)))}
          style={layout.centred}
        >
          <Text variant="strong" style={styles.link}>
            {t(`signIn.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { ...layout.wrap, justifyContent: 'space-evenly', columnGap: 20, rowGap: 0 },
  link: { textDecorationLine: 'underline' },
});
