import { StyleSheet, View } from 'react-native';
import { radii, shadows } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Button } from '../common/Button';

export function NewOffersPill({ count, onPress }) {
  const { t } = useTexts();
  const label = count > 0 ? t('offers.waiting', { count }) : t('offers.update');
  return (
    <View style={styles.place}>
      <Button testID="new-offers" icon="arrow-up" label={label} onPress={onPress} style={styles.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: 8, alignSelf: 'center' },
  pill: { borderRadius: radii.round, paddingHorizontal: 20, ...shadows.raised },
});
