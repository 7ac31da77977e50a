import { isActive, isOver, isTakeable, remainingStops } from '@courier-delivery/rules';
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

/** The map above, and a sheet of cards below that leads with what matters now. */
export function OrderSheet({ order }) {
  const trip = useTrip(order);
  const { status } = order;
  const { page, onMapLayout } = useLeadingScroll(status);
  const over = isOver(status);
  const nextStop = over ? 'pickup' : remainingStops(order)[0].kind;
  return (
    <Page ref={page} style={styles.page}>
      {!over && <MapPreview order={order} trip={trip} onLayout={onMapLayout} />}
      <View style={[layout.page, !over && styles.sheet]}>
        {over && <OutcomeCard order={order} />}
        {isTakeable(status) && <OfferSummary order={order} trip={trip} />}
        {(isActive(status) || status === 'delivered') && <ProgressCard order={order} />}
        <StopCard order={order} kind={nextStop} />
        {isActive(status) && <OtherOrders orderId={order.id} />}
        {!over && <StopCard order={order} kind={nextStop === 'pickup' ? 'handover' : 'pickup'} />}
        <ContentsCard order={order} />
        {order.events.length > 0 && <TimelineCard events={order.events} />}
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
