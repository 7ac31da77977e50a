import { arrivedAt } from '@courier-delivery/rules';
import { useNavigation } from '@react-navigation/native';
import { useChooseNextStop, useFollowingOrder, usePlaceInTrip, useServerTime, useTexts } from '../../hooks';
import { Button, Card, Chip, Hint, Row, Text } from '../common';
import { CallButton } from './CallButton';

/** Shows the trip's next stop, and changes nothing. */
export function NextStopButton({ next, ...props }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <Button
      testID="next-stop"
      label={t('trip.nextStop', { code: next.code })}
      onPress={() => navigation.popTo('OrderDetail', { orderId: next.id })}
      {...props}
    />
  );
}

/** What a courier can do at a door where nobody answers. Going on is their choice. */
function NoAnswer({ order }) {
  const { t, format } = useTexts();
  const choose = useChooseNextStop();
  const following = useFollowingOrder(order);
  const minutes = useServerTime((now) => Math.floor((now - arrivedAt(order)) / 60_000));
  return (
    <Card label={t('report.reason.guest_unreachable')}>
      <Text variant="figure" tone="warn">
        {minutes > 0
          ? t('unreachable.waited', { time: format.duration(minutes) })
          : t('unreachable.justBegun')}
      </Text>
      <Row wrap>
        <CallButton grow whom="guest" order={order} />
        <CallButton grow whom="dispatch" />
      </Row>
      {following && (
        <Button
          testID="next-stop"
          icon="arrow-forward"
          label={t('unreachable.goOn', { code: following.code })}
          onPress={() => choose(following.id)}
        />
      )}
      <Hint onGrey>{t('unreachable.advice')}</Hint>
    </Card>
  );
}

function Choices({ order, next, doFirstLabel }) {
  const choose = useChooseNextStop();
  return (
    <Row wrap>
      {next && <NextStopButton grow next={next} />}
      <Button grow testID="do-first" label={doFirstLabel} onPress={() => choose(order.id)} />
    </Row>
  );
}

/** The ways on from an order that isn't simply the next thing to do. */
export function WayOn({ order }) {
  const { t } = useTexts();
  const { held, next, isNext, door, wayBack, isUnanswered } = usePlaceInTrip(order.id);
  if (!held) return null;
  if (door === 'left') {
    return (
      <Card label={t('trip.doorLeft')}>
        {isUnanswered && <Hint onGrey>{t('unreachable.advice')}</Hint>}
        <Choices order={order} next={next} doFirstLabel={t('trip.goBack')} />
      </Card>
    );
  }
  if (!isNext) return <Choices order={order} next={next} doFirstLabel={t('trip.doFirst')} />;
  if (wayBack)
    return (
      <Chip
        large

        tone="warn"
        icon="return-down-back"
        label={t(`trip.wayBack.${wayBack}`)}
      />
    );
  return isUnanswered && <NoAnswer order={held} />;
}
