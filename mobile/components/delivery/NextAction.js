import { isOver, isTakeable, MAX_ACTIVE_ORDERS, nextStatus } from '@courier-delivery/rules';
import { useNavigation } from '@react-navigation/native';
import {
  isUnreachable,
  useConfirmStep,
  useNewest,
  usePickupCheck,
  useTake,
  useTexts,
  useWhatComesFirst,
  useWhatIsNext,
} from '../../hooks';
import { StepButton } from './StepButton';

/** Enough to swallow a double tap on the card, without costing a race for the order. */
const TAKE_REST_MS = 350;

function Take({ order }) {
  const { t } = useTexts();
  const { phase, obstacle, take } = useTake(order.id);
  const blocked = !phase && obstacle !== null;
  return (
    <StepButton
      step="take"
      restMs={TAKE_REST_MS}
      label={phase ? t(`take.${phase}`) : t('step.accepted')}
      busy={Boolean(phase)}
      disabled={blocked}
      hint={blocked && t(`take.${obstacle}`, { limit: MAX_ACTIVE_ORDERS })}
      onPress={take}
    />
  );
}

function Confirm({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const confirmStep = useConfirmStep(order.id);
  const step = nextStatus(order.status);
  const needsCheck = step === 'picked_up';
  const first = useWhatComesFirst(order);
  const detour =
    first &&
    !isUnreachable(order) &&
    t(`first.${first.kind}`, { code: first.order.code, venue: first.order.venue.name });
  return (
    <StepButton
      step={step}
      label={t(needsCheck ? 'step.check' : `step.${step}`)}
      warning
      hint={order.missesStep ? t('detail.redo') : detour}
      onPress={() =>
        needsCheck ? navigation.navigate('PickupCheck', { orderId: order.id }) : confirmStep(step)
      }
    />
  );
}

function LeadOn({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const next = useWhatIsNext(order);
  return (
    <StepButton
      step={`leadOn ${next?.order.id}`}
      testID={next && order.status === 'delivered' ? 'step-button' : 'lead-on'}
      label={next ? t('detail.nextOrder', { code: next.order.code }) : t('detail.findNext')}
      onPress={() =>
        next
          ? navigation.setParams({ orderId: next.order.id })
          : navigation.popTo('OrderList', { tab: 'available' })
      }
    />
  );
}

function gateText({ complete, open, unticked, intact }) {
  if (complete) return null;
  if (open) return 'pickup.byReport';
  if (unticked === 0) return 'pickup.package';
  return intact ? 'pickup.unticked' : 'pickup.untickedAndPackage';
}

export function PickedUpButton({ order }) {
  const { t } = useTexts();
  const { gate } = usePickupCheck(order.id);
  const confirmStep = useConfirmStep(order.id);
  const hint = gateText(gate);
  return (
    <StepButton
      step={useNewest(order).status}
      label={t('step.picked_up')}
      disabled={!gate.open}
      hint={hint && t(hint, { count: gate.unticked })}
      onPress={() => confirmStep('picked_up')}
    />
  );
}

/** Order detail's one primary button. */
export function NextAction({ order: shown }) {
  const order = useNewest(shown);
  if (isTakeable(order.status)) return <Take order={order} />;
  return isOver(order.status) ? <LeadOn order={order} /> : <Confirm order={order} />;
}
