import { StyleSheet } from 'react-native';
import { layout } from '../../constants/theme';
import { useDialog } from '../../context/DialogContext';
import { useLinks, useTexts } from '../../hooks';
import { Text, Touchable } from '../common';

/** Opens one of the fleet's own pages. In a build that has no `url` for it, it says to ask dispatch. */
export function PageLink({ label, url }) {
  const { t } = useTexts();
  const { openPage } = useLinks();
  const ask = useDialog();
  const explain = () => ask({ title: label, lines: [t('signIn.noLink')], confirm: t('common.ok') });

  return (
    <Touchable role="link" onPress={() => (url ? openPage(url) : explain())} style={layout.centred}>
      <Text variant="strong" style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
