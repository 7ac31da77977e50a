import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Card, CardFooter, Chip, Text } from '../common';
import { LoadMarks } from '../orders/LoadMarks';

export function ItemLine({ item, style }) {
  const { t } = useTexts();
  return (
    <View style={[styles.line, style]}>
      <Text variant="heading" style={styles.quantity}>{`${item.quantity}×`}</Text>
      <View style={styles.words}>
        <Text variant="strong" style={styles.name}>
          {item.name}
        </Text>
        {item.fragile && <Chip tone="warn" icon="wine" label={t('offers.fragile')} />}
      </View>
    </View>
  );
}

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

const styles = StyleSheet.create({
  line: { ...layout.row, gap: 6 },
  quantity: { minWidth: 30 },
  words: { ...layout.wrap, flex: 1 },
  name: { flexShrink: 1 },
});
