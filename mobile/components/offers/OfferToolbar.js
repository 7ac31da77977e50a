import { VENUE_TYPES } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useOfferChoices, useSetAsideCount } from '../../hooks/offers/useOffers';
import { Button } from '../common';

export function OfferToolbar({ showingSetAside, onShowSetAside, onChoose }) {
  const { t } = useTexts();
  const { sort, venueTypes } = useOfferChoices();
  const count = useSetAsideCount();
  if (showingSetAside) {
    return (
      <Button
        kind="secondary"
        icon="arrow-back"
        label={t('offers.backToList')}
        onPress={() => onShowSetAside(false)}
      />
    );
  }

  const filter = venueTypes.length < VENUE_TYPES.length && `${venueTypes.length}/${VENUE_TYPES.length}`;
  const summary = [t(`offers.sort.${sort}`), filter].filter(Boolean).join(' · ');
  return (
    <View style={styles.toolbar}>
      <Button
        testID="sort-and-filter"
        kind="secondary"
        icon={filter ? 'funnel' : 'options'}
        label={summary}
        aria-label={`${t('offers.sortAndFilter')}: ${summary}`}
        onPress={onChoose}
        style={layout.fill}
      />
      <Button
        testID="show-set-aside"
        kind="secondary"
        icon="eye-off-outline"
        label={String(count)}
        aria-label={t('offers.showSetAside', { count })}
        onPress={() => onShowSetAside(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { ...layout.row, gap: 8 } });
