import { isAtOrderLimit, MAX_ACTIVE_ORDERS } from '@courier-delivery/rules';
import { useOrderCounts, useRefresh, useTexts } from '../../hooks';
import { Chip, IconButton, Row, Segments, TitleBar } from '../common';

export function OrdersHeader({ tab, onSelectTab }) {
  const { t } = useTexts();
  const { presenceOn, active, own, offers } = useOrderCounts();
  const { refreshing, refresh } = useRefresh();
  return (
    <>
      <TitleBar
        title={t('tabs.orders')}
        action={
          <IconButton filled icon="refresh" label={t('common.refresh')} busy={refreshing} onPress={refresh} />
        }
      >
        <Row wrap>
          {presenceOn ? (
            <Chip tone="good" icon="radio-button-on" label={t('orders.presenceOn')} />
          ) : (
            <Chip label={t('orders.presenceOff')} />
          )}
          <Chip
            tone={isAtOrderLimit(active) ? 'warn' : 'neutral'}
            label={t('orders.active', { count: active, limit: MAX_ACTIVE_ORDERS })}
          />
        </Row>
      </TitleBar>
      <Segments
        selected={tab}
        onSelect={onSelectTab}
        segments={[
          { key: 'assigned', label: t('orders.assigned'), count: own },
          { key: 'available', label: t('orders.available'), count: offers },
        ]}
      />
    </>
  );
}
