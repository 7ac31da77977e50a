import { StyleSheet, View } from 'react-native';
import { VENUE_ICONS } from '../../constants/appearances';
import { colors, layout, radii, sizes } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The top of an order card. `children` go at its right. */
export function VenueHeading({ venue, code, children }) {
  const { t } = useTexts();
  return (
    <View style={styles.heading}>
      <View style={styles.tile}>
        <Icon name={VENUE_ICONS[venue.type]} size={24} />
      </View>
      <View style={layout.fill}>
        <Text variant="heading" numberOfLines={4}>
          {venue.name}
        </Text>
        <Text variant="small" color={colors.muted}>
          {[code, t(`venue.${venue.type}`)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.row, gap: 10 },
  tile: {
    ...layout.centred,
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.section,
    backgroundColor: colors.brandTint,
  },
  end: { alignItems: 'flex-end' },
});
