import { directionToGuest } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useReadiness, useTexts } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { Hint, Text } from '../common';
import { StopDot } from '../orders/StopDot';

const DOT_TOP = 4;

function Ride({ kind, words, children }) {
  return (
    <View style={styles.ride}>
      <View style={styles.rail}>
        <StopDot kind={kind} />
        {kind === 'pickup' && <View style={styles.line} />}
      </View>
      <View style={[layout.line, layout.fill]}>
        <Text variant="small">{words}</Text>
        {children}
      </View>
    </View>
  );
}

/** An offer's two stops joined by a line: the ride to each, and the time that rules there. */
export function OfferRides({ offer, toVenueMeters, toGuestMeters, estimated }) {
  const { t, format } = useTexts();
  const readiness = useReadiness(offer);
  const toVenue =
    toVenueMeters === null
      ? offer.venue.address
      : t('offers.toVenue', { distance: format.distance(toVenueMeters) });
  const toGuest = t(`offers.toGuest.${directionToGuest(offer)}`, {
    distance: format.distance(toGuestMeters),
  });
  return (
    <View>
      <Ride kind="pickup" words={joinParts([toVenue, estimated && t('offers.estimated')])}>
        {readiness && <Text variant="note">{t(`offers.${readiness.kind}`, readiness)}</Text>}
      </Ride>
      <Ride kind="handover" words={toGuest}>
        <Hint variant="note">{t('offers.allowed', { time: format.duration(offer.allowanceMinutes) })}</Hint>
      </Ride>
    </View>
  );
}

const styles = StyleSheet.create({
  ride: { flexDirection: 'row', gap: 8, minHeight: 20 },
  rail: { alignItems: 'center', paddingTop: DOT_TOP },
  line: { flex: 1, width: 2, marginBottom: -DOT_TOP, backgroundColor: colors.line },
});
