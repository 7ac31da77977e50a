import { memo } from 'react';
import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { CardFooter } from '../common/CardFooter';
import { LoadMarks } from '../orders/LoadMarks';
import { ItemLine } from './ItemLine';

/** An order's items never change, so a newer copy of the order need not redraw a hundred lines. */
export const ContentsCard = memo(
  function ContentsCard({ order }) {
    const { t } = useTexts();
    return (
      <Card label={t('detail.contents')}>
        {order.items.map((item) => (
          <ItemLine key={item.id} item={item} />
        ))}
        <CardFooter>
          <LoadMarks items={order.items} />
        </CardFooter>
      </Card>
    );
  },
  (before, after) => before.order.id === after.order.id,
);
