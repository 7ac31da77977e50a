import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { useLinks } from '../../hooks/common/useActions';
import { useCoarseNow } from '../../hooks/common/useServerTime';
import { useTexts } from '../../hooks/common/useTexts';
import { useLocationDenied, useTrip } from '../../hooks/delivery/useTrip';
import { Button, Chip, Hint, Label, Page, Text } from '../common';
import { SystemSettingsBanner } from '../settings/SystemSettingsBanner';
import { TripMap } from './TripMap';

const PADDING = { top: 32, left: 24, right: 24, bottom: radii.sheet + 16 };

/** The ride to an order's next stop. */
export function RouteGuide({ order }) {
  const { t, format } = useTexts();
  const { openInMaps } = useLinks();
  const now = useCoarseNow();
  const trip = useTrip(order);
  const {
    stop: { kind, point, address },
    toStop: route,
  } = trip;
  const locationDenied = useLocationDenied();

  return (
    <>
      <View style={styles.map}>
        <TripMap interactive padding={PADDING} trip={{ ...trip, onward: null }} />
      </View>
      <View style={styles.sheet}>
        <Page style={styles.content}>
          <Label>{t(`map.to.${kind}`)}</Label>
          <Text variant="action">{address}</Text>
          {locationDenied && <SystemSettingsBanner title={t('state.locationNeeded.title')} />}
          {route && !locationDenied && (
            <View style={layout.wrap}>
              <Chip
                tone="brand"
                icon="bicycle"
                label={`${format.distance(route.meters)} · ${t('units.minutes', { minutes: Math.ceil(route.seconds / 60) })}`}
              />
              <Chip
                icon="time-outline"
                label={t('map.arrival', { time: format.time(now + route.seconds * 1000) })}
              />
              {route.estimated && <Chip tone="warn" label={t('detail.estimated')} />}
            </View>
          )}
          {!route && !locationDenied && <Hint>{t('state.locating.title')}</Hint>}
          <Button
            icon="open-outline"
            label={t('map.openInMaps')}
            onPress={() => openInMaps(point)}
            style={styles.handOff}
          />
        </Page>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  sheet: {
    maxHeight: '65%',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: 6, padding: 20, paddingBottom: 14 },
  handOff: { marginTop: 6 },
});
