import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, shadows } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Button } from './Button';
import { Icon } from './Icon';
import { Heading, Hint } from './Text';

const ICONS = {
  empty: 'bicycle',
  noneHeld: 'bag-handle',
  presenceOff: 'moon',
  locating: 'locate',
  locationNeeded: 'location',
  offline: 'cloud-offline',
  failed: 'warning',
  filtered: 'funnel',
  allSetAside: 'eye-off',
  noneSetAside: 'eye-off',
  noEarnings: 'wallet',
  noEarlierEarnings: 'wallet',
  crashed: 'warning',
};

/** `action` is `{label, onPress}`. `onRetry` gives the states that a retry can mend their button. */
export function StateMessage({ state, action, onRetry }) {
  const { t } = useTexts();
  const canRetry = onRetry && ['offline', 'failed', 'crashed'].includes(state);
  const button = canRetry ? { label: t('common.retry'), onPress: onRetry } : action;
  return (
    <View style={styles.state}>
      <View style={styles.tile}>
        {state === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name={ICONS[state]} size={28} color={colors.muted} />
        )}
      </View>
      <Heading centred>{t(`state.${state}.title`)}</Heading>
      <Hint centred onGrey>
        {t(`state.${state}.hint`)}
      </Hint>
      {button && <Button kind="primary" {...button} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { ...layout.centred, flexGrow: 1, gap: 6, padding: 16 },
  tile: {
    ...layout.centred,
    ...shadows.card,
    width: 64,
    height: 64,
    borderRadius: 24,
    backgroundColor: colors.card,
    marginBottom: 10,
  },
  button: { marginTop: 12, paddingHorizontal: 24 },
});
