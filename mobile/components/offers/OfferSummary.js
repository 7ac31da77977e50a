import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useOfferAssessment } from '../../hooks/offers/useOfferAssessment';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { StatusChip } from '../orders/StatusChip';
import { VerdictChip } from './VerdictChip';

/** The top of Order detail before taking: the list's figures, now from the routed trip. */
export function OfferSummary({ order, trip }) {
  const { t, format } = useTexts();
  const { toVenueMeters, toGuestMeters, payPerKm, verdict, sameVenue } = useOfferAssessment(
    order,
    trip.rideMeters,
  );
  const routed = trip.toVenue?.estimated === false && !trip.toGuest.estimated;
  return (
    <Card>
      <View style={styles.pay}>
        <View>
          <Text variant="title">{format.money(order.payout, order.currency)}</Text>
          <Text variant="small" color={colors.muted}>
            {t('units.perKm', { amount: format.money(payPerKm, order.currency) })}
          </Text>
        </View>
        <StatusChip status={order.status} />
      </View>
      <View style={layout.wrap}>
        <VerdictChip verdict={verdict} />
        <Chip icon="timer-outline" label={t('offers.allowed', { minutes: order.allowanceMinutes })} />
        {sameVenue && <Chip tone="good" icon="git-merge" label={t('offers.sameVenue')} />}
      </View>
      <View>
        <Text variant="strong">
          {t('detail.trip', {
            toVenue: format.distance(toVenueMeters),
            toGuest: format.distance(toGuestMeters),
          })}
        </Text>
        <Text variant="small" color={colors.muted}>
          {t(routed ? 'detail.routed' : 'detail.estimated')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pay: { ...layout.wrap, alignItems: 'flex-start', justifyContent: 'space-between' },
});
