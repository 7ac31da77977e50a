import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout, radii, shadows, sizes } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useListHold } from '../../hooks/offers/useListHold';
import { useOffers, useSetAside } from '../../hooks/offers/useOffers';
import { useSteadyRows } from '../../hooks/offers/useSteadyRows';
import { Button } from '../common/Button';
import { PullToRefresh } from '../common/PullToRefresh';
import { OfferCard } from './OfferCard';

const keyOf = (row) => row.order.id;

function NewOffersPill({ count, onPress }) {
  const { t } = useTexts();
  const label = count > 0 ? t('offers.waiting', { count }) : t('offers.update');
  return (
    <View style={styles.place}>
      <Button testID="new-offers" icon="arrow-up" label={label} onPress={onPress} style={styles.pill} />
    </View>
  );
}

/** The live list, which holds still under a thumb, while scrolled and while another screen covers it. */
export function OfferRows({ showingSetAside, header, empty, onOpen }) {
  const list = useRef(null);
  const focused = useIsFocused();
  const setAside = useSetAside();
  const { offers, movedOut } = useOffers(showingSetAside);
  const { frozen, scrolled, touchHandlers, onScroll } = useListHold();
  const { rows, waitingCount, goneCount, startAfresh } = useSteadyRows(offers, {
    frozen: frozen || !focused,
    movedOut,
  });

  function showLatest() {
    startAfresh();
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderRow = ({ item }) => (
    <View style={styles.row}>
      <OfferCard
        offer={item.order}
        gone={item.gone}
        isSetAside={showingSetAside}
        onOpen={onOpen}
        onSetAside={setAside}
      />
    </View>
  );

  return (
    <View style={layout.fill}>
      <View style={layout.fill} {...touchHandlers}>
        <FlatList
          ref={list}
          testID="offer-list"
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          refreshControl={<PullToRefresh />}
          onScroll={onScroll}
          initialNumToRender={4}
          maxToRenderPerBatch={2}
          windowSize={5}
          contentContainerStyle={styles.content}
        />
      </View>
      {(waitingCount > 0 || (scrolled && goneCount > 0)) && (
        <NewOffersPill count={waitingCount} onPress={showLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: 8, alignSelf: 'center' },
  pill: { borderRadius: radii.round, paddingHorizontal: 20, ...shadows.raised },
  content: { flexGrow: 1, padding: sizes.gutter, paddingTop: 12 },
  // Not a gap, which FlatList leaves out of its measurements.
  row: { paddingTop: sizes.gap },
});
