import { memo } from 'react';
import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { CardFooter } from '../common/CardFooter';
import { LoadMarks } from '../orders/LoadMarks';
import { ItemLine } from './ItemLine';

export const ContentsCard = memo(function ContentsCard({ items }) {
  const { t } = useTexts();
  return (
    <Card label={t('detail.contents')}>
      {items.map((item) => (
        <ItemLine key={item.id} item={item} />
      ))}
      <CardFooter>
        <LoadMarks items={items} />
      </CardFooter>
    </Card>
  );
});
