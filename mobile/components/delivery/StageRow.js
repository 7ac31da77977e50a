import { hasReached, STAGES } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../hooks';
import { StageMark } from './StageMark';

function stateOf(stage, status) {
  if (stage === status) return 'current';
  return hasReached(status, stage) ? 'done' : 'ahead';
}

/** `words` names `all` the stages under their marks, or the `current` one. `name` is what a screen reader hears. */
export function StageRow({ status, name, words }) {
  const { t } = useTexts();
  const progress = t('pickup.progress', { done: STAGES.indexOf(status) + 1, total: STAGES.length });
  return (
    <View
      accessible
      testID={`stage-${status}`}
      role="img"
      aria-label={`${name ?? t(`status.${status}`)}, ${progress}`}
      style={[styles.row, words === 'all' && styles.wide]}
    >
      {STAGES.map((stage) => (
        <StageMark
          key={stage}
          stage={stage}
          state={stateOf(stage, status)}
          large={words === 'all'}
          named={words === 'all' || (words === 'current' && stage === status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch' },
  // The outer words may use the card's padding.
  wide: { marginHorizontal: -12 },
});
