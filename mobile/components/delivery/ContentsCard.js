import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { CardFooter } from '../common/CardFooter';
import { LoadMarks } from '../orders/LoadMarks';
import { ItemLine } from './ItemLine';
import { perOrder } from './perOrder';

export const ContentsCard = perOrder(function ContentsCard({ order }) {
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
});
