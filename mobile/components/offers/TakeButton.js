import { MAX_ACTIVE_ORDERS } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { useConfirmableFrom, useTake, useTexts } from '../../hooks';
import { StepButton } from '../delivery/StepButton';
import { SecondTapShield } from './SecondTapShield';

/** Enough to swallow a double tap on the card, without costing a race for the order. */
const TAKE_REST_MS = 350;
/** Enough to read that the pay has fallen, or the door has moved. */
const SETBACK_REST_MS = 2000;

export function TakeButton({ order }) {
  const { t } = useTexts();
  const { phase, obstacle, setbackKey, take } = useTake(order.id);
  const when = useConfirmableFrom(order);
  const isObstructed = !phase && !when && obstacle !== null;
  return (
    <View style={styles.stack}>
      <StepButton
        step={`take ${setbackKey}`}
        restMs={setbackKey ? SETBACK_REST_MS : TAKE_REST_MS}
        label={phase ? t(`take.${phase}`) : t('step.accepted')}
        detail={when && t('take.from', { when })}
        busy={Boolean(phase)}
        disabled={isObstructed || when !== null}
        hint={isObstructed && t(`take.${obstacle}`, { limit: MAX_ACTIVE_ORDERS })}
        onPress={take}
      />
      <SecondTapShield />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 6 } });
