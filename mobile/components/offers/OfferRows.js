import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { radii, shadows } from '../../constants/theme';
import { useListHold, useListMoves, useOfferChoices, useOffers, useSteadyRows, useTexts } from '../../hooks';
import { Banner, BAR_GROWTH, Button, Fill, PullToRefresh, Steady, TextGrowth } from '../common';
import { OfferCard } from './OfferCard';

const TOOLBAR = 'toolbar';
const keyOf = (row) => row.order.id;

/** The live list, which holds still under a thumb, while scrolled, while out of date and while another screen covers it. */
export function OfferRows({ showingSetAside, header, empty, onOpen }) {
  const { t } = useTexts();
  const list = useRef(null);
  const focused = useIsFocused();
  const { moveAside } = useOfferChoices();
  const { offers, trip, movedOut, whyOutdated } = useOffers(showingSetAside);
  const { frozen, scrolled, touchHandlers, noteOffset } = useListHold();
  const { rows, waitingCount, isBehind, startAfresh } = useSteadyRows(offers, {
    frozen: frozen || !focused || whyOutdated !== null,
    movedOut,
  });
  const { placeOf, onRowLayout, onScroll, noteJump, frame } = useListMoves([TOOLBAR, ...rows.map(keyOf)]);
  // At the top, the list catches up by itself as soon as the thumb has gone.
  const showsPill = !whyOutdated && (waitingCount > 0 || (scrolled && isBehind));

  function showLatest() {
    startAfresh();
    if (scrolled) noteJump();
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  function followScroll(event) {
    noteOffset(event.nativeEvent.contentOffset.y);
    onScroll(event);
  }

  const renderRow = ({ item }) => (
    <Steady place={placeOf(keyOf(item))} onLayout={onRowLayout(keyOf(item))} style={styles.row}>
      <OfferCard
        offer={item.order}
        trip={trip}
        gone={item.gone}
        outdated={whyOutdated !== null}
        isSetAside={showingSetAside}
        onOpen={onOpen}
        onSetAside={moveAside}
      />
    </Steady>
  );

  return (
    <Fill {...frame}>
      <Fill {...touchHandlers}>
        <FlatList
          ref={list}
          testID="offer-list"
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderRow}
          ListHeaderComponent={
            <View onLayout={onRowLayout(TOOLBAR)}>
              <TextGrowth value={BAR_GROWTH}>{header}</TextGrowth>
            </View>
          }
          ListEmptyComponent={empty}
          refreshControl={<PullToRefresh />}
          onScroll={followScroll}
          initialNumToRender={5}
          maxToRenderPerBatch={2}
          windowSize={3}
          contentContainerStyle={styles.content}
        />
      </Fill>
      {whyOutdated && rows.length > 0 && (
        <View style={[styles.floating, styles.message]}>
          <Banner
            icon="cloud-offline"
            title={t(`state.${whyOutdated}.title`)}
            lines={[t('offers.outdated')]}
          />
        </View>
      )}
      {showsPill && (
        <Steady style={styles.floating}>
          <Button
            testID="new-offers"
            kind="primary"
            icon="arrow-up"
            label={waitingCount > 0 ? t('offers.waiting', { count: waitingCount }) : t('offers.update')}
            onPress={showLatest}
            style={styles.pill}
          />
        </Steady>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 12, paddingBottom: 4 },
  // Not a gap, which FlatList leaves out of its measurements.
  row: { paddingBottom: 8 },
  // So that no row moves for it.
  floating: { position: 'absolute', top: 4, alignSelf: 'center' },
  message: { left: 12, right: 12 },
  pill: { borderRadius: radii.round, paddingHorizontal: 20, ...shadows.raised },
});
