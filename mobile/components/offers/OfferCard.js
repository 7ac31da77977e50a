import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useGoneReason, useOfferAssessment, useReadiness, useTexts } from '../../hooks';
import { Card, CardFooter, Chip, IconButton, Text, useLargeText } from '../common';
import { LoadMarks } from '../orders/LoadMarks';
import { StopLine } from '../orders/StopLine';
import { VenueHeading } from '../orders/VenueHeading';
import { VerdictChip } from './VerdictChip';

function GoneChip({ orderId }) {
  const { t } = useTexts();
  return <Chip large lines={1} icon="close-circle" label={t(`offers.gone.${useGoneReason(orderId)}`)} />;
}

/** The lines that change while a card is up keep their height, so that the rows below stay put. */
export const OfferCard = memo(function OfferCard({ offer, gone, outdated, isSetAside, onOpen, onSetAside }) {
  const { t, format } = useTexts();
  const { toVenueMeters, toGuestMeters, estimated, payPerKm, verdict, sameVenue } = useOfferAssessment(offer);
  const readiness = useReadiness(offer);
  const verdictLines = useLargeText() ? 2 : 1;
  const live = !gone && !outdated;
  return (
    <View style={!live && styles.dimmed}>
      <Card testID={`order-${offer.id}`} disabled={!live} onPress={() => onOpen(offer.id)}>
        <VenueHeading venue={offer.venue}>
          <Text variant="figure">{format.money(offer.payout, offer.currency)}</Text>
          <Text variant="caption" color={colors.muted}>
            {payPerKm === null ? ' ' : t('units.perKm', { amount: format.money(payPerKm, offer.currency) })}
          </Text>
        </VenueHeading>
        <View style={styles.verdict}>
          {gone ? <GoneChip orderId={offer.id} /> : <VerdictChip verdict={verdict} lines={verdictLines} />}
        </View>
        <StopLine
          pickup={
            toVenueMeters === null
              ? offer.venue.address
              : t('offers.toVenue', { distance: format.distance(toVenueMeters) })
          }
          aside={readiness && t(`offers.${readiness.kind}`, readiness)}
          handover={t('offers.toGuest', {
            distance: format.distance(toGuestMeters),
            street: offer.guestAddress,
          })}
        />
        <CardFooter style={styles.marks}>
          <Chip icon="timer-outline" label={t('units.minutes', { minutes: offer.allowanceMinutes })} />
          <LoadMarks items={offer.items} />
          {sameVenue && <Chip tone="good" icon="git-merge" label={t('offers.sameVenue')} />}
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
          style={styles.setAside}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
  verdict: { flexDirection: 'row' },
  marks: { paddingRight: sizes.touch - 12 },
  setAside: { position: 'absolute', right: 6, bottom: 4 },
});
