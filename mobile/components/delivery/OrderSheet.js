import { isActive, isOver, isTakeable, remainingStops, STAGES } from '@courier-delivery/rules';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { useTrip } from '../../hooks/delivery/useTrip';
import { useLeadingScroll } from '../../hooks/delivery/useLeadingScroll';
import { Page } from '../common/Page';
import { MapPreview } from '../map/MapPreview';
import { OfferSummary } from '../offers/OfferSummary';
import { ContentsCard } from './ContentsCard';
import { OtherOrders } from './OtherOrders';
import { OutcomeCard } from './OutcomeCard';
import { ProgressCard } from './ProgressCard';
import { StopCard } from './StopCard';
import { TimelineCard } from './TimelineCard';

function Particulars({ order }) {
  const { status, events } = order;
  const nextStop = isOver(status) ? 'pickup' : remainingStops(order)[0].kind;
  return (
    <>
      <StopCard order={order} kind={nextStop} />
      {isActive(status) && <OtherOrders orderId={order.id} />}
      {!isOver(status) && <StopCard order={order} kind={nextStop === 'pickup' ? 'handover' : 'pickup'} />}
      <ContentsCard order={order} />
      {events.length > 0 && <TimelineCard events={events} />}
    </>
  );
}

/** The map above, and a sheet of cards below that leads with what matters now. */
export function OrderSheet({ order: latest }) {
  // A tap draws the new stage first. The map and the other cards follow a frame later.
  const order = useDeferredValue(latest);
  const leading = useIsFocused() ? latest : order;
  const trip = useTrip(order);
  const { page, onMapLayout } = useLeadingScroll(order.status);
  const over = isOver(order.status);
  return (
    <Page ref={page} style={styles.page}>
      {!over && <MapPreview orderId={order.id} trip={trip} onLayout={onMapLayout} />}
      <View style={[layout.page, !over && styles.sheet]}>
        {over && <OutcomeCard order={order} />}
        {isTakeable(leading.status) && <OfferSummary order={leading} trip={trip} />}
        {STAGES.includes(leading.status) && <ProgressCard order={leading} />}
        <Particulars order={order} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});
