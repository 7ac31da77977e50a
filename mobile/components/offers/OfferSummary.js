import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { assessOnce, useReadiness, useTexts, useTripForOffers } from '../../hooks';
import { Card, Chip, Hint, Row, Text } from '../common';
import { StatusChip } from '../orders/StatusChip';
import { RateCard } from './RateCard';
import { SameVenueChip } from './SameVenueChip';
import { VerdictChip } from './VerdictChip';

function Distances({ toVenueMeters, toGuestMeters, estimated }) {
  const { t, format } = useTexts();
  const toGuest = format.distance(toGuestMeters);
  return (
    <View>
      <Text variant="strong">
        {toVenueMeters === null
          ? t('detail.tripFromVenue', { toGuest })
          : t('detail.trip', { toVenue: format.distance(toVenueMeters), toGuest })}
      </Text>
      <Hint>{t(estimated ? 'detail.estimated' : 'detail.routed')}</Hint>
    </View>
  );
}

/** The top of Order detail before taking, with the very figures of the list's card. */
export function OfferSummary({ order }) {
  const { t, format } = useTexts();
  const readiness = useReadiness(order);
  const assessment = assessOnce(order, useTripForOffers());
  const { verdict } = assessment;
  const allowance = format.duration(order.allowanceMinutes);
  return (
    <>
      <Card>
        <View style={layout.spread}>
          <View>
            <Text variant="title">{format.money(order.payout, order.currency)}</Text>
            {verdict && <Text variant="strong">{format.perHour(verdict.payPerHour, order.currency)}</Text>}
          </View>
          <StatusChip status={order.status} />
        </View>
        <Row wrap>
          <VerdictChip large verdict={verdict} />
          <Chip icon="timer-outline" label={t('offers.allowed', { time: allowance })} />
          {readiness && (
            <Chip tone="warn" icon="hourglass" label={t(`offers.${readiness.kind}`, readiness)} />
          )}
          <SameVenueChip assessment={assessment} />
        </Row>
        <Distances {...assessment} />
      </Card>
      {verdict && <RateCard offer={order} verdict={verdict} />}
    </>
  );
}
