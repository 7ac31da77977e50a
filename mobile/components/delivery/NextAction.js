import { isOver, isTakeable, nextStepOf, nextStopOf } from '@courier-delivery/rules';
import { useNavigation } from '@react-navigation/native';
import {
  useChooseNextStop,
  useConfirmStep,
  useIsStacked,
  useNewest,
  usePickupCheck,
  useTexts,
  useWhatIsNext,
} from '../../hooks';
import { joinParts } from '../../utils/userText';
import { TakeButton } from '../offers/TakeButton';
import { StepButton } from './StepButton';

/** With several orders in hand, a step's button says which one it confirms, and where. */
function useButtonDetail(order) {
  const isStacked = useIsStacked(order.id);
  const { kind, name, address } = nextStopOf(order);
  return isStacked ? joinParts([order.code, kind === 'pickup' ? name : address]) : undefined;
}

function Confirm({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const confirmStep = useConfirmStep(order.id);
  const detail = useButtonDetail(order);
  const step = nextStepOf(order);
  const needsCheck = step === 'picked_up';
  const openCheck = () => navigation.navigate('PickupCheck', { orderId: order.id });
  return (
    <StepButton
      step={step}
      label={t(needsCheck ? 'step.check' : `step.${step}`)}
      detail={detail}
      warning
      hint={order.missesStep && t('detail.redo')}
      onPress={needsCheck ? openCheck : () => confirmStep(step)}
    />
  );
}

const LEAD_ON_WORDS = { goBack: 'trip.goBackTo', bagLeft: 'trip.goBackFor' };

function LeadOn({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const choose = useChooseNextStop();
  const next = useWhatIsNext(order);
  if (!next) {
    const findNext = () => navigation.popTo('OrderList', { tab: 'available' });
    return <StepButton step="findNext" testID="lead-on" label={t('detail.findNext')} onPress={findNext} />;
  }

  function goOn() {
    if (next.kind === 'goBack') choose(next.order.id);
    navigation.setParams({ orderId: next.order.id });
  }
  return (
    <StepButton
      step={`leadOn ${next.order.id}`}
      testID={order.status === 'delivered' ? 'step-button' : 'lead-on'}
      label={t(LEAD_ON_WORDS[next.kind] ?? 'detail.nextOrder', { code: next.order.code })}
      onPress={goOn}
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
  const { status } = useNewest(order);
  const detail = useButtonDetail(order);
  const hint = gateText(gate);
  return (
    <StepButton
      step={status}
      label={t('step.picked_up')}
      detail={detail}
      disabled={!gate.open}
      hint={hint && t(hint, { count: gate.unticked })}
      onPress={() => confirmStep('picked_up')}
    />
  );
}

/** Order detail's one primary button. */
export function NextAction({ order: shown }) {
  const order = useNewest(shown);
  if (isTakeable(order.status)) return <TakeButton order={order} />;
  return isOver(order.status) ? <LeadOn order={order} /> : <Confirm order={order} />;
}
