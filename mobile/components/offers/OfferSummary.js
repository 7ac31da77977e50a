import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { useOfferAssessment, useReadiness, useTexts } from '../../hooks';
import { Card, Chip, Hint, Row, Text } from '../common';
import { StatusChip } from '../orders/StatusChip';
import { VerdictChip } from './VerdictChip';

/** The top of Order detail before taking, with the very figures of the list's card. */
export function OfferSummary({ order }) {
  const { t, format } = useTexts();
  const { toVenueMeters, toGuestMeters, estimated, payPerKm, verdict, sameVenue } = useOfferAssessment(order);
  const readiness = useReadiness(order);
  const toGuest = format.distance(toGuestMeters);
  return (
    <Card>
      <View style={layout.spread}>
        <View>
          <Text variant="title">{format.money(order.payout, order.currency)}</Text>
          {payPerKm !== null && (
            <Hint>{t('units.perKm', { amount: format.money(payPerKm, order.currency) })}</Hint>
          )}
        </View>
        <StatusChip status={order.status} />
      </View>
      <Row wrap>
        <VerdictChip verdict={verdict} />
        <Chip icon="timer-outline" label={t('offers.allowed', { minutes: order.allowanceMinutes })} />
        {readiness && <Chip tone="warn" icon="hourglass" label={t(`offers.${readiness.kind}`, readiness)} />}
        {sameVenue && <Chip tone="good" icon="git-merge" label={t('offers.sameVenue')} />}
      </Row>
      <View>
        <Text variant="strong">
          {toVenueMeters === null
            ? t('detail.tripFromVenue', { toGuest })
            : t('detail.trip', { toVenue: format.distance(toVenueMeters), toGuest })}
        </Text>
        <Hint>{t(estimated ? 'detail.estimated' : 'detail.routed')}</Hint>
      </View>
    </Card>
  );
}
