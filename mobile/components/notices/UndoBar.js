import { hasReached } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes } from '../../constants/theme';
import { useAnnouncement, useTexts, useUndo } from '../../hooks';
import { BAR_GROWTH, Button, Fill, LiveRegion, Steady, Text, TextGrowth } from '../common';

function Bar({ step, codes, seconds, undo }) {
  const { t, format } = useTexts();
  // A second arrival is a door's tap, which has no status.
  const status = step.status ?? 'at_guest';
  const title = `${codes} · ${t(`status.${status}`)}`;
  const stop = hasReached(status, 'at_guest') ? 'guest' : 'venue';
  const howFar = step.farMeters
    ? t(`undo.from.${stop}`, { distance: format.distance(step.farMeters) })
    : null;
  useAnnouncement([title, howFar, t('undo.action')].filter(Boolean).join('. '));
  return (
    <View testID="undo-bar" style={styles.bar}>
      <Fill>
        <LiveRegion role="alert" aria-live="assertive">
          <Text variant="heading" color={colors.card}>
            {title}
          </Text>
        </LiveRegion>
        <View style={styles.details}>
          {howFar && (
            <Text variant="small" color={colors.card}>
              {howFar}
            </Text>
          )}
          <Text variant="small" color={colors.line} style={styles.seconds}>
            {t('undo.sendsIn', { seconds })}
          </Text>
        </View>
      </Fill>
      {/* An earlier tap may take this one's place, and a double tap must not undo both. */}
      <Steady place={step.undoId} atMount={false}>
        <Button kind="primary" testID="undo" label={t('undo.action')} onPress={undo} />
      </Steady>
    </View>
  );
}

/** Sits under the header, where it covers nothing and is as far from the step button as it can be. */
export function UndoBar() {
  const undoable = useUndo();
  return <TextGrowth value={BAR_GROWTH}>{undoable && <Bar {...undoable} />}</TextGrowth>;
}

const styles = StyleSheet.create({
  bar: { ...layout.row, gap: 8, padding: 8, paddingLeft: sizes.gutter, backgroundColor: colors.ink },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  seconds: { fontVariant: ['tabular-nums'] },
});
