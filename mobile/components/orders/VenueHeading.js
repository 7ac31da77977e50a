import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VENUE_ICONS } from '../../constants/appearances';
import { colors, layout, radii, sizes } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { Hint, Icon, Text, useLargeText } from '../common';

/** On a narrower phone, the name needs the tile's room. */
const TILE_FROM_WIDTH = 360;

/** The top of a held order's card. `children` go at its right. */
export function VenueHeading({ venue, code, children }) {
  const { t } = useTexts();
  const stacked = useLargeText();
  const hasTile = useWindowDimensions().width >= TILE_FROM_WIDTH;
  return (
    <View style={[styles.heading, stacked && styles.stacked]}>
      {hasTile && (
        <View style={styles.tile}>
          <Icon name={VENUE_ICONS[venue.type]} size={24} />
        </View>
      )}
      <View style={stacked ? styles.wideName : layout.fill}>
        <Text variant="heading" numberOfLines={4}>
          {venue.name}
        </Text>
        <Hint>{joinParts([code, t(`venue.${venue.type}`)])}</Hint>
      </View>
      <View style={!stacked && styles.end}>{children}</View>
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
  stacked: { flexWrap: 'wrap' },
  wideName: { flexGrow: 1, flexBasis: '70%' },
  end: { alignItems: 'flex-end' },
});
