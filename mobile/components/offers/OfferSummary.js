import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { assessOnce, useReadiness, useTexts, useTripForOffers } from '../../hooks';
import { Card, Chip, Hint, Icon, Row, Text, Touchable } from '../common';
import { StatusChip } from '../orders/StatusChip';
import { LoadWarnings, useRateWords } from './OfferFace';
import { RateSum } from './RateSum';
import { Verdict } from './Verdict';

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
      <Hint>{estimated && t('offers.estimated')}</Hint>
    </View>
  );
}

/** The rate, with its sum behind a tap. */
function Rate({ assessment }) {
  const { t } = useTexts();
  const [isOpen, setOpen] = useState(false);
  const words = useRateWords(assessment);
  if (!words) return null;
  return (
    <View>
      <Touchable
        testID="show-rate"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={layout.row}
      >
        <View style={[layout.line, layout.fill]}>
          <Text variant="heading">{words}</Text>
          <Hint>{t('rate.show')}</Hint>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && <RateSum offer={assessment.offer} verdict={assessment.verdict} />}
    </View>
  );
}

/** The top of Order detail before taking, with the very figures of the list's card. */
export function OfferSummary({ order }) {
  const { t, format } = useTexts();
  const readiness = useReadiness(order);
  const assessment = assessOnce(order, useTripForOffers());
  return (
    <Card gap={8}>
      <View>
        <View style={layout.spread}>
          <Text variant="title">{format.money(order.payout, order.currency)}</Text>
          <StatusChip order={order} />
        </View>
        <Rate assessment={assessment} />
      </View>
      <Row wrap>
        <Verdict inFull offer={order} verdict={assessment.verdict} />
      </Row>
      <Distances {...assessment} />
      <Row wrap>
        <Chip
          icon="timer-outline"
          label={t('offers.allowed', { time: format.duration(order.allowanceMinutes) })}
        />
        {readiness && <Chip icon="hourglass" label={t(`offers.${readiness.kind}`, readiness)} />}
        {assessment.sameVenue && <Chip icon="git-merge" label={t('offers.sameVenue')} />}
        <LoadWarnings {...assessment} />
      </Row>
    </Card>
  );
}
