import { StyleSheet } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useItemTick } from '../../hooks/delivery/useOrderActions';
import { ChoiceRow } from '../common/ChoiceRow';
import { ItemLine } from './ItemLine';

export function CheckItem({ orderId, item }) {
  const { t } = useTexts();
  const { ticked, toggle } = useItemTick(orderId, item.id);
  const label = `${item.quantity}× ${item.name}${item.fragile ? `, ${t('offers.fragile')}` : ''}`;
  return (
    <ChoiceRow
      role="checkbox"
      testID={`check-item-${item.id}`}
      label={label}
      checked={ticked}
      onPress={toggle}
      style={styles.row}
    >
      <ItemLine item={item} style={layout.fill} />
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, marginBottom: 6, backgroundColor: colors.card } });
