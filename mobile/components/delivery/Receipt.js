import { StyleSheet, View } from 'react-native';
import { layout, tones } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Icon, Text } from '../common';

/** Whether a change is still only on the phone. */
export function Receipt({ pendingSync, sentText }) {
  const { t } = useTexts();
  const { color } = pendingSync ? tones.warn : tones.good;
  return (
    <View style={styles.receipt}>
      <Icon name={pendingSync ? 'phone-portrait' : 'checkmark-done'} size={15} color={color} />
      <Text variant="small" color={color} style={styles.words}>
        {pendingSync ? t('detail.saved') : sentText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ receipt: { ...layout.row, gap: 5 }, words: { flexShrink: 1 } });
