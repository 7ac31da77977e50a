import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Text } from '../common';

/** Large enough to show across a counter. */
export function OrderCode({ code }) {
  const { t } = useTexts();
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('detail.code')}: ${[...code].join(' ')}`}
      style={styles.plate}
    >
      <Text variant="digits" style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    ...layout.centred,
    paddingVertical: 4,
    borderRadius: radii.section,
    backgroundColor: colors.brandTint,
  },
  code: { letterSpacing: 6 },
});
