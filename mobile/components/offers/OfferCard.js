import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes } from '../../constants/theme';
import { assessOnce, useGoneReason, useReadiness, useTexts } from '../../hooks';
import { Card, CardFooter, Chip, IconButton, Text, useLargeText } from '../common';
import { LoadMarks } from '../orders/LoadMarks';
import { StopLine } from '../orders/StopLine';
import { VenueHeading } from '../orders/VenueHeading';
import { SameVenueChip } from './SameVenueChip';
import { VerdictChip } from './VerdictChip';

function GoneChip({ orderId }) {
  const { t } = useTexts();
  const reason = useGoneReason(orderId);
  return <Chip roomy icon="close-circle" label={t(`offers.gone.${reason}`)} />;
}

/** The time that the rate above it is for. */
function AddedTime({ addedMinutes, waitMinutes, style }) {
  const { t, format } = useTexts();
  return (
    <View style={style}>
      <Text variant="caption">{t('offers.adds', { time: format.duration(addedMinutes) })}</Text>
      <Text variant="caption" color={colors.muted}>
        {waitMinutes > 0 ? t('offers.wait', { time: format.duration(waitMinutes) }) : t('offers.noWait')}
      </Text>
    </View>
  );
}

function VerdictRow({ orderId, gone, verdict }) {
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stackedVerdict : styles.verdict}>
      <View style={[styles.chipRoom, !stacked && layout.fill]}>
        {gone ? <GoneChip orderId={orderId} /> : <VerdictChip roomy verdict={verdict} />}
      </View>
      {verdict && (
        <AddedTime
          addedMinutes={verdict.addedMinutes}
          waitMinutes={verdict.waitMinutes}
          style={!stacked && styles.addedTime}
        />
      )}
    </View>
  );
}

function OfferStops({ offer, toVenueMeters, toGuestMeters }) {
  const { t, format } = useTexts();
  const readiness = useReadiness(offer);
  const pickup =
    toVenueMeters === null
      ? offer.venue.address
      : t('offers.toVenue', { distance: format.distance(toVenueMeters) });
  return (
    <StopLine
      pickup={pickup}
      pickupNote={readiness && t(`offers.${readiness.kind}`, readiness)}
      handover={t('offers.toGuest', { distance: format.distance(toGuestMeters), street: offer.guestAddress })}
    />
  );
}

export const OfferCard = memo(function OfferCard(props) {
  const { offer, trip, gone, outdated, isSetAside, onOpen, onSetAside } = props;
  const { t, format } = useTexts();
  const assessment = assessOnce(offer, trip);
  const { toVenueMeters, toGuestMeters, estimated, verdict } = assessment;
  const live = !gone && !outdated;
  return (
    <View style={!live && styles.dimmed}>
      <Card testID={`order-${offer.id}`} disabled={!live} onPress={() => onOpen(offer.id)}>
        <VenueHeading venue={offer.venue}>
          <Text variant="figure">{format.money(offer.payout, offer.currency)}</Text>
          {verdict && <Text variant="caption">{format.perHour(verdict.payPerHour, offer.currency)}</Text>}
        </VenueHeading>
        <VerdictRow orderId={offer.id} gone={gone} verdict={verdict} />
        <OfferStops offer={offer} toVenueMeters={toVenueMeters} toGuestMeters={toGuestMeters} />
        <CardFooter style={styles.marks}>
          <Chip icon="timer-outline" label={format.duration(offer.allowanceMinutes)} />
          <LoadMarks brief items={offer.items} />
          <SameVenueChip assessment={assessment} />
          {estimated && <Chip icon="resize" label={t('offers.estimated')} />}
        </CardFooter>
      </Card>
      {live && (
        <IconButton
          testID={`set-aside-${offer.id}`}
          icon={isSetAside ? 'arrow-undo' : 'eye-off-outline'}
          label={t(isSetAside ? 'offers.bringBackOne' : 'offers.setAsideOne', { venue: offer.venue.name })}
          color={colors.mutedOnGrey}
          onPress={() => onSetAside(offer.id, !isSetAside)}
          style={styles.eye}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
  // It has room for two lines, so that the rows below stay put when the verdict changes.
  verdict: { ...layout.row, gap: 8, minHeight: 40, marginVertical: -4 },
  stackedVerdict: { gap: 6 },
  chipRoom: { flexDirection: 'row' },
  addedTime: { alignItems: 'flex-end' },
  marks: { paddingRight: sizes.touch - 12 },
  eye: { position: 'absolute', right: 6, bottom: 4 },
});
