import { isActive, isTakeable, remainingStops } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { isUnreachable, useLeadingScroll } from '../../hooks';
import { Page } from '../common';
import { MapPreview } from '../map/MapPreview';
import { OfferSummary } from '../offers/OfferSummary';
import { CallButton } from './CallButton';
import { ContentsCard } from './Contents';
import { OtherOrders } from './OtherOrders';
import { ProgressCard } from './ProgressCard';
import { StopCard } from './StopCard';
import { TimelineCard } from './TimelineCard';
import { UnreachableCard } from './UnreachableCard';

function Particulars({ order }) {
  const { status, events } = order;
  const [{ kind }] = remainingStops(order);
  return (
    <>
      {isUnreachable(order) && <UnreachableCard order={order} />}
      <StopCard order={order} kind={kind} />
      {isActive(status) && <OtherOrders orderId={order.id} />}
      <StopCard order={order} kind={kind === 'pickup' ? 'handover' : 'pickup'} />
      <ContentsCard items={order.items} />
      {events.length > 0 && <TimelineCard events={events} />}
      <CallButton whom="dispatch" />
    </>
  );
}

/** An order that is not over: the map above, and a sheet of cards below that leads with what matters now. */
export function OrderSheet({ order }) {
  const { page, onMapLayout } = useLeadingScroll(order.status);
  return (
    <Page ref={page} style={styles.page}>
      <MapPreview order={order} onLayout={onMapLayout} />
      <View style={[layout.page, styles.sheet]}>
        {isTakeable(order.status) ? <OfferSummary order={order} /> : <ProgressCard order={order} />}
        <Particulars order={order} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sheet: { ...layout.sheet, marginTop: -radii.sheet, backgroundColor: colors.page },
});
