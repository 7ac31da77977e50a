import { StyleSheet, View } from 'react-native';
import { layout, radii } from '../../constants/theme';
import { useCoarseNow, useLinks, useLocationDenied, useTexts, useTrip } from '../../hooks';
import { Button, Chip, Fill, Hint, Label, Page, Row, Text } from '../common';
import { SystemSettingsBanner } from '../settings/SystemSettingsBanner';
import { TripMap } from './TripMap';

const PADDING = { top: 32, left: 24, right: 24, bottom: radii.sheet + 16 };

/** The ride to an order's next stop. */
export function RouteGuide({ order }) {
  const { t, format } = useTexts();
  const { openInMaps } = useLinks();
  const now = useCoarseNow();
  const trip = useTrip(order);
  const { stop, toStop: route } = trip;
  const locationDenied = useLocationDenied();

  return (
    <>
      <Fill>
        <TripMap interactive padding={PADDING} trip={{ ...trip, onward: null }} />
      </Fill>
      <View style={styles.sheet}>
        <Page style={styles.content}>
          <Label>{t(`map.to.${stop.kind}`)}</Label>
          <Text variant="action">{stop.address}</Text>
          {locationDenied && <SystemSettingsBanner title={t('state.locationNeeded.title')} />}
          {route && !locationDenied && (
            <Row wrap>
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
            </Row>
          )}
          {!route && !locationDenied && <Hint>{t('state.locating.title')}</Hint>}
          <Button
            kind="primary"
            icon="open-outline"
            label={t('map.openInMaps')}
            onPress={() => openInMaps(stop.point)}
          />
        </Page>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { ...layout.sheet, maxHeight: '65%', marginTop: -radii.sheet },
  content: { gap: 8, padding: 20, paddingBottom: 14 },
});
