import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { STAGE_ICONS } from '../../constants/appearances';
import { colors, layout, radii } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Icon, Text } from '../common';

const SWELL = { animationName: { '30%': { transform: [{ scale: 1.25 }] } }, animationDuration: 450 };

/** One circle in the row of stages. Another swells behind it for a moment once it is the current one. */
export function StageMark({ stage, state, large, named }) {
  const { t } = useTexts();
  const still = useReducedMotion();
  const swells = useDeferredValue(state) === 'current' && !still;
  const colorIf = (strong) => (strong ? colors.ink : colors.muted);
  const mark = [styles.mark, !large && styles.small];
  const link = [styles.link, !large && styles.smallLink];
  return (
    <View style={styles.stage}>
      {stage !== 'delivered' && <View style={[link, state === 'done' && styles.current]} />}
      {swells && <Animated.View style={[...mark, styles.current, styles.behind, SWELL]} />}
      <View style={[mark, styles[state]]}>
        <Icon
          name={state === 'done' ? 'checkmark' : STAGE_ICONS[stage]}
          size={large ? 18 : 16}
          color={colorIf(state !== 'ahead')}
        />
      </View>
      {named && (
        <Text
          centred
          style={!large && styles.loneWord}
          variant="caption"
          maxFontSizeMultiplier={1}
          color={colorIf(state === 'current')}
        >
          {t(`stage.${stage}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', gap: 2 },
  link: {
    position: 'absolute',
    top: 16,
    left: '50%',
    width: '100%',
    height: 3,
    backgroundColor: colors.line,
  },
  mark: { ...layout.centred, width: 34, height: 34, borderRadius: radii.round },
  small: { width: 28, height: 28 },
  smallLink: { top: 13 },
  // It may use the room under its neighbours.
  loneWord: { width: 80, maxWidth: 80 },
  behind: { position: 'absolute' },
  done: { backgroundColor: colors.brandTint },
  current: { backgroundColor: colors.brand },
  ahead: { backgroundColor: colors.page },
});
