import { VENUE_TYPES } from '@courier-delivery/rules';
import { StyleSheet } from 'react-native';
import { useOfferChoices, useOfferListState, useTexts } from '../../hooks';
import { Button, Row } from '../common';

export function OfferToolbar({ showingSetAside, onShowSetAside, onChoose }) {
  const { t } = useTexts();
  const { sort, venueTypes } = useOfferChoices();
  const { setAsideCount: count } = useOfferListState();
  if (showingSetAside) {
    return (
      <Button
        kind="quiet"
        icon="arrow-back"
        label={t('offers.backToList')}
        onPress={() => onShowSetAside(false)}
      />
    );
  }

  const isFiltered = venueTypes.length < VENUE_TYPES.length;
  const sortName = t(`offers.sort.${sort}`);
  const summary = isFiltered ? `${sortName} · ${venueTypes.length}/${VENUE_TYPES.length}` : sortName;
  return (
    <Row gap={0} style={styles.bar}>
      <Button
        kind="quiet"
        testID="sort-and-filter"
        icon={isFiltered ? 'funnel' : 'options'}
        label={summary}
        aria-label={`${t('offers.sortAndFilter')}: ${summary}`}
        onPress={onChoose}
        style={styles.sort}
      />
      <Button
        kind="quiet"
        testID="show-set-aside"
        icon="eye-off-outline"
        label={String(count)}
        aria-label={t('offers.showSetAside', { count })}
        onPress={() => onShowSetAside(true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  sort: { flexShrink: 1 },
});
