import { summariseItems } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { layout, radii, sizes } from '../../constants/theme';
import { useConfirmableFrom, useTexts } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { Card, Hint, Row, Text, useLargeText } from '../common';
import { OfferRides } from './OfferRides';
import { Verdict } from './Verdict';

/** The minutes that an offer adds, and its pay per hour. Null where there is no telling yet. */
export function useRateWords({ offer, verdict }) {
  const { t, format } = useTexts();
  const isTooEarly = useConfirmableFrom(offer) !== null;
  if (!verdict || isTooEarly) return null;
  const added = t('offers.adds', { time: format.duration(verdict.addedMinutes) });
  return joinParts([added, format.perHour(verdict.payPerHour, offer.currency)]);
}

/** Says if the load is fragile or heavy. A heavy one gives the weight of all that the courier would carry. */
export function LoadWarnings({ offer, gramsInHand }) {
  const { t, format } = useTexts();
  const { fragile, heavy, grams } = summariseItems(offer.items);
  const weight = t(gramsInHand > 0 ? 'offers.heavyInAll' : 'offers.heavyAlone', {
    weight: format.weight(grams + gramsInHand),
  });
  const warnings = joinParts([fragile && t('offers.fragile'), heavy && weight]);
  return warnings ? <Text variant="caption">{warnings}</Text> : null;
}

/**
 * The card of an order that is still to be taken. A `notice` stands in for its verdict. With `hasCornerButton`,
 * the last line leaves room for one.
 */
export function OfferFace({ assessment, notice, hasCornerButton, ...card }) {
  const { t, format } = useTexts();
  const stacked = useLargeText();
  const rate = useRateWords(assessment);
  const { offer, verdict } = assessment;
  const kind = joinParts([
    offer.status === 'assigned' && offer.code,
    t(`venue.${offer.venue.type}`),
    t('units.items', { count: summariseItems(offer.items).units }),
  ]);
  return (
    <Card testID={`order-${offer.id}`} gap={4} style={styles.card} {...card}>
      <View>
        <View style={stacked ? styles.stacked : styles.heading}>
          <Text variant="heading" numberOfLines={4} fill={!stacked}>
            {offer.venue.name}
          </Text>
          <Text variant="figure">{format.money(offer.payout, offer.currency)}</Text>
        </View>
        <View style={layout.line}>
          <Hint variant="note">{kind}</Hint>
          {rate && <Text variant="caption">{rate}</Text>}
        </View>
      </View>
      <OfferRides {...assessment} />
      <Row wrap style={[styles.foot, hasCornerButton && styles.besideButton]}>
        {notice ?? <Verdict offer={offer} verdict={verdict} />}
        <LoadWarnings {...assessment} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.button, paddingHorizontal: 14, paddingTop: 8, paddingBottom: 10 },
  heading: { ...layout.row, gap: 8 },
  stacked: { flexDirection: 'column-reverse' },
  foot: { columnGap: 8, rowGap: 2 },
  besideButton: { paddingRight: sizes.touch - 20 },
});
