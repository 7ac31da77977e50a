import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { IconButton } from './IconButton';
import { Heading } from './Text';

/** The header of a screen inside the stack. */
export function BackBar({ title, spokenTitle, action }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Heading aria-label={spokenTitle} variant="action" style={styles.title}>
        {title}
      </Heading>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, gap: 2, padding: 4, paddingRight: 10 },
  title: { flex: 1, minWidth: 80 },
});
