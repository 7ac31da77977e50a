import { hasReached, STAGES } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Text } from '../common';
import { StageMark } from './StageMark';

function stateOf(stage, status) {
  if (stage === status) return 'current';
  return hasReached(status, stage) ? 'done' : 'ahead';
}

/** `withWords` names each stage under its mark. */
export function StageRow({ status, withWords }) {
  const { t } = useTexts();
  const progress = t('pickup.progress', { done: STAGES.indexOf(status) + 1, total: STAGES.length });
  return (
    <View
      accessible
      testID={`stage-${status}`}
      role="img"
      aria-label={`${t(`status.${status}`)}, ${progress}`}
      style={[styles.row, withWords && styles.wide]}
    >
      {STAGES.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          {index < STAGES.length - 1 && (
            <View style={[styles.link, stateOf(stage, status) === 'done' && styles.passed]} />
          )}
          <StageMark stage={stage} state={stateOf(stage, status)} />
          {withWords && (
            <Text
              variant="caption"
              maxFontSizeMultiplier={1}
              color={stage === status ? colors.ink : colors.muted}
            >
              {t(`stage.${stage}`)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch' },
  // The outer words may use the card's padding.
  wide: { marginHorizontal: -12 },
  stage: { flex: 1, alignItems: 'center', gap: 2 },
  link: {
    position: 'absolute',
    top: 16,
    left: '50%',
    width: '100%',
    height: 3,
    backgroundColor: colors.line,
  },
  passed: { backgroundColor: colors.brand },
});
