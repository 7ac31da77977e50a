import { MAX_ACTIVE_ORDERS } from '@courier-delivery/rules';
import { useTake, useTexts } from '../../hooks';
import { StepButton } from '../delivery/StepButton';

/** Enough to swallow a double tap on the card, without costing a race for the order. */
const TAKE_REST_MS = 350;
/** Enough to read that the pay has fallen, or the door has moved. */
const SETBACK_REST_MS = 2000;

export function TakeButton({ order }) {
  const { t } = useTexts();
  const { phase, obstacle, setbackKey, take } = useTake(order.id);
  const blocked = !phase && obstacle !== null;
  return (
    <StepButton
      step={`take ${setbackKey}`}
      restMs={setbackKey ? SETBACK_REST_MS : TAKE_REST_MS}
      label={phase ? t(`take.${phase}`) : t('step.accepted')}
      busy={Boolean(phase)}
      disabled={blocked}
      hint={blocked && t(`take.${obstacle}`, { limit: MAX_ACTIVE_ORDERS })}
      onPress={take}
    />
  );
}
