import { handoverStop, isPickedUp, isTakeable, nextStopOf, pickupStop } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { findVisit, useIsStacked, useLeadingScroll, useVisits } from '../../hooks';
import { Page } from '../common';
import { MapPreview } from '../map/MapPreview';
import { OfferSummary } from '../offers/OfferSummary';
import { CallButton } from './CallButton';
import { ContentsCard } from './Contents';
import { JustTaken } from './JustTaken';
import { ProgressCard } from './ProgressCard';
import { StopCard } from './StopCard';
import { TimelineCard } from './TimelineCard';
import { TripStops } from './TripStops';
import { WayOn } from './WayOn';

/** The order's next stop, among those of the other orders in hand, and then its other stop. */
function Stops({ order, isStacked }) {
  const visits = useVisits();
  const stop = nextStopOf(order);
  const visit = findVisit(visits, stop);
  const otherStop = isPickedUp(order) ? pickupStop(order) : handoverStop(order);
  // A door that was left is not one of the trip's stops.
  const isAmongTripStops = isStacked && visit;
  return (
    <>
      {!isAmongTripStops && <StopCard order={order} kind={stop.kind} visit={visit} />}
      {isStacked && <TripStops order={order} />}
      <StopCard
        order={order}
        kind={otherStop.kind}
        visit={isStacked ? undefined : findVisit(visits, otherStop)}
      />
    </>
  );
}

/** An order that is not over: the map above, and a sheet of cards below that leads with what matters now. */
export function RunningOrder({ order }) {
  const { page, onMapLayout, isShortPhone } = useLeadingScroll(order);
  const isStacked = useIsStacked(order.id);
  const isOffer = isTakeable(order.status);
  return (
    <Page ref={page} style={styles.page}>
      <MapPreview order={order} compact={isStacked} onLayout={onMapLayout} />
      <View style={[layout.page, styles.sheet, isStacked && styles.tight]}>
        <JustTaken openOrderId={order.id} />
        {isOffer ? (
          <OfferSummary order={order} />
        ) : (
          <ProgressCard order={order} compact={isStacked || isShortPhone} />
        )}
        <WayOn order={order} />
        <Stops order={order} isStacked={isStacked} />
        <ContentsCard items={order.items} />
        <TimelineCard order={order} />
        <CallButton whom="dispatch" />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sheet: { ...layout.sheet, marginTop: -radii.sheet, backgroundColor: colors.page },
  // Six stops have to fit above the button.
  tight: { gap: 8, paddingTop: 12 },
});
