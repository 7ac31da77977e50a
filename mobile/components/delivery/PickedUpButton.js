import { useTexts } from '../../hooks/common/useTexts';
import { useConfirmStep, usePickupCheck } from '../../hooks/delivery/useOrderActions';
import { StepButton } from './StepButton';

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
      step={order.status}
      label={t('step.picked_up')}
      disabled={!gate.open}
      hint={hint && t(hint, { count: gate.unticked })}
      onPress={() => confirmStep('picked_up')}
    />
  );
}
