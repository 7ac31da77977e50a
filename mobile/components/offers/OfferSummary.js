import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useOfferAssessment, useReadiness } from '../../hooks/offers/useOfferAssessment';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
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
      <View style={styles.pay}>
        <View>
          <Text variant="title">{format.money(order.payout, order.currency)}</Text>
          {payPerKm !== null && (
            <Text variant="small" color={colors.muted}>
              {t('units.perKm', { amount: format.money(payPerKm, order.currency) })}
            </Text>
          )}
        </View>
        <StatusChip status={order.status} />
      </View>
      <View style={layout.wrap}>
        <VerdictChip verdict={verdict} />
        <Chip icon="timer-outline" label={t('offers.allowed', { minutes: order.allowanceMinutes })} />
        {readiness && <Chip tone="warn" icon="hourglass" label={t(`offers.${readiness.kind}`, readiness)} />}
        {sameVenue && <Chip tone="good" icon="git-merge" label={t('offers.sameVenue')} />}
      </View>
      <View>
        <Text variant="strong">
          {toVenueMeters === null
            ? t('detail.tripFromVenue', { toGuest })
            : t('detail.trip', { toVenue: format.distance(toVenueMeters), toGuest })}
        </Text>
        <Text variant="small" color={colors.muted}>
          {t(estimated ? 'detail.estimated' : 'detail.routed')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pay: { ...layout.wrap, alignItems: 'flex-start', justifyContent: 'space-between' },
});
