import { hasReached, STAGES } from '@courier-delivery/rules';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { StageMark } from './StageMark';

function stateOf(stage, status) {
  if (stage === status) return 'current';
  return hasReached(status, stage) ? 'done' : 'ahead';
}

export function StageRow({ status }) {
  const { t } = useTexts();
  const progress = t('pickup.progress', { done: STAGES.indexOf(status) + 1, total: STAGES.length });
  return (
    <View
      accessible
      testID={`stage-${status}`}
      role="img"
      aria-label={`${t(`status.${status}`)}, ${progress}`}
      style={styles.row}
    >
      {STAGES.map((stage, index) => (
        <Fragment key={stage}>
          {index > 0 && <View style={[styles.link, hasReached(status, stage) && styles.passed]} />}
          <StageMark stage={stage} state={stateOf(stage, status)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 3 },
  link: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.line },
  passed: { backgroundColor: colors.brand },
});
