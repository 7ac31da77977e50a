import { isActive } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { layout, radii } from '../../constants/theme';
import { useCoarseNow, useLinks, useLocationState, useTexts, useTrip } from '../../hooks';
import { Button, Chip, Fill, Hint, Label, Page, Row, Text } from '../common';
import { Countdown } from '../delivery/Countdown';
import { SystemSettingsBanner } from '../settings/SystemSettingsBanner';
import { TripMap } from './TripMap';

const PADDING = { top: 32, left: 24, right: 24, bottom: radii.sheet + 16 };

function RideFigures({ route, plannedAt }) {
  const { t, format } = useTexts();
  const now = useCoarseNow();
  const locationState = useLocationState();
  // Goods may go back after the duty has ended, when the app doesn't look for a position.
  if (locationState === 'offDuty') return <Hint>{t('map.offDuty')}</Hint>;
  if (locationState === 'denied') return <SystemSettingsBanner title={t('state.locationNeeded.title')} />;
  if (!route) return <Hint>{t('state.locating.title')}</Hint>;

  const arriveAt = Math.max(now, plannedAt ?? now + route.seconds * 1000);
  return (
    <Row wrap>
      <Chip tone="brand" icon="bicycle" label={format.distance(route.meters)} />
      <Chip icon="time-outline" label={t('map.arrival', { time: format.time(arriveAt) })} />
      {route.estimated && <Chip tone="warn" label={t('detail.estimated')} />}
    </Row>
  );
}

/** The ride to an order's next stop. */
export function RouteGuide({ order }) {
  const { t } = useTexts();
  const { openStopInMaps } = useLinks();
  const trip = useTrip(order);
  const { stop, plannedVisit } = trip;
  const number = plannedVisit?.number;
  const destination = t(`map.to.${stop.kind}`);

  return (
    <>
      <Fill>
        <TripMap key={order.id} interactive padding={PADDING} trip={trip} />
      </Fill>
      <View style={styles.sheet}>
        <Page style={styles.content}>
          <Row>
            <Fill>
              <Label>{number > 1 ? t('map.laterStop', { number }) : destination}</Label>
              <Text variant="action">{stop.address}</Text>
            </Fill>
            {isActive(order.status) && <Countdown order={order} variant="figure" />}
          </Row>
          <RideFigures route={trip.toStop} plannedAt={number === 1 ? plannedVisit.arriveAt : undefined} />
          <Button
            kind="primary"
            icon="open-outline"
            label={t('map.openInMaps')}
            onPress={() => openStopInMaps(stop)}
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
