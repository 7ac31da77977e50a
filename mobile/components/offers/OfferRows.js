import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { radii, shadows, sizes } from '../../constants/theme';
import { useListHold, useListMoves, useOfferChoices, useOffers, useSteadyRows, useTexts } from '../../hooks';
import { Banner, Button, Fill, PullToRefresh, Steady } from '../common';
import { OfferCard } from './OfferCard';

const keyOf = (row) => row.order.id;

/** It floats, so that no row moves for it. When it goes, a tap meant for it must not open the card beneath. */
function Floating({ onGone, style, children }) {
  useEffect(() => onGone, [onGone]);
  return <Steady style={[styles.floating, style]}>{children}</Steady>;
}

/** The live list, which holds still under a thumb, while scrolled, while out of date and while another screen covers it. */
export function OfferRows({ showingSetAside, header, empty, onOpen }) {
  const { t } = useTexts();
  const list = useRef(null);
  const focused = useIsFocused();
  const { moveAside } = useOfferChoices();
  const { offers, trip, movedOut, whyOutdated } = useOffers(showingSetAside);
  const { frozen, scrolled, touchHandlers, onScroll } = useListHold();
  const { moves, noteMove, onResize } = useListMoves();
  const { rows, waitingCount, isBehind, startAfresh } = useSteadyRows(offers, {
    frozen: frozen || !focused || whyOutdated !== null,
    movedOut,
  });
  // At the top, the list catches up by itself as soon as the thumb has gone.
  const showsPill = !whyOutdated && (waitingCount > 0 || (scrolled && isBehind));

  function showLatest() {
    startAfresh();
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderRow = ({ item, index }) => (
    <Steady
      place={`${moves} ${rows.slice(0, index).map(keyOf)}`}
      onLayout={onResize(keyOf(item))}
      style={styles.row}
    >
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
    <Fill onLayout={onResize('list')}>
      <Fill {...touchHandlers}>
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
      </Fill>
      {whyOutdated && rows.length > 0 && (
        <Floating onGone={noteMove} style={styles.message}>
          <Banner
            icon="cloud-offline"
            title={t(`state.${whyOutdated}.title`)}
            lines={[t('offers.outdated')]}
          />
        </Floating>
      )}
      {showsPill && (
        <Floating onGone={noteMove}>
          <Button
            testID="new-offers"
            kind="primary"
            icon="arrow-up"
            label={waitingCount > 0 ? t('offers.waiting', { count: waitingCount }) : t('offers.update')}
            onPress={showLatest}
            style={styles.pill}
          />
        </Floating>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: sizes.gutter, paddingTop: 12 },
  // Not a gap, which FlatList leaves out of its measurements.
  row: { paddingTop: sizes.gap },
  floating: { position: 'absolute', top: 8, alignSelf: 'center' },
  message: { left: 12, right: 12 },
  pill: { borderRadius: radii.round, paddingHorizontal: 20, ...shadows.raised },
});
