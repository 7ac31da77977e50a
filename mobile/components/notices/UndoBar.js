import { hasReached } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, shadows } from '../../constants/theme';
import { useAnnouncement, useTexts, useUndo } from '../../hooks';
import { Button, Fill, Text } from '../common';

function Bar({ step: { status, farMeters }, code, seconds, undo }) {
  const { t, format } = useTexts();
  const what = `${code} · ${t(`status.${status}`)}`;
  const stop = hasReached(status, 'at_guest') ? 'guest' : 'venue';
  const title = farMeters ? t(`undo.from.${stop}`, { distance: format.distance(farMeters) }) : what;
  useAnnouncement(`${title}. ${t('undo.action')}`);
  return (
    <View style={styles.bar}>
      <Fill>
        <Text role="alert" aria-live="assertive" variant="heading" color={colors.card}>
          {title}
        </Text>
        <Text variant="small" color={colors.line}>
          {[farMeters && t(`status.${status}`), t('undo.sendsIn', { seconds })].filter(Boolean).join(' · ')}
        </Text>
      </Fill>
      <Button kind="primary" testID="undo" label={t('undo.action')} onPress={undo} />
    </View>
  );
}

/** Floats at the top of the screen, as far from the step button as it can be. */
export function UndoBar() {
  const undoable = useUndo();
  return undoable && <Bar {...undoable} />;
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    ...shadows.raised,
    position: 'absolute',
    top: 8,
    left: 12,
    right: 12,
    padding: 10,
    paddingLeft: 16,
    borderRadius: radii.button,
    backgroundColor: colors.ink,
  },
});
