import { stageSince } from '@courier-delivery/rules';
import { useNavigation } from '@react-navigation/native';
import { useServerTime, useTexts, useWhatIsNext } from '../../hooks';
import { Button, Card, Hint, Text } from '../common';
import { CallButton } from './CallButton';

/** What a courier can do at a door where nobody answers. */
export function UnreachableCard({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const next = useWhatIsNext(order);
  const minutes = useServerTime((now) => Math.max(0, Math.floor((now - stageSince(order)) / 60_000)));
  return (
    <Card label={t('report.reason.guest_unreachable')}>
      <Text variant="figure" tone="warn">
        {t('unreachable.waited', { count: minutes })}
      </Text>
      <CallButton whom="guest" order={order} />
      <CallButton whom="dispatch" />
      {next && (
        <Button
          testID="lead-on"
          icon="arrow-forward"
          label={t('unreachable.goOn', { code: next.order.code })}
          onPress={() => navigation.setParams({ orderId: next.order.id })}
        />
      )}
      <Hint onGrey>{t('unreachable.advice')}</Hint>
    </Card>
  );
}
