import { useIsFocused } from '@react-navigation/native';
import { WAITS } from '../../constants/waits';
import { useJustChanged } from '../../hooks';
import { Button, LiveRegion, Text } from '../common';

/** The large button. Each new one ignores taps at first, so that repeated taps advance one step. */
export function StepButton({
  step,
  hint,
  warning,
  restMs = WAITS.buttonRestMs,
  testID = 'step-button',
  ...button
}) {
  const focused = useIsFocused();
  const resting = useJustChanged(`${step} ${focused}`, restMs) || !focused;
  return (
    <>
      {hint ? (
        <LiveRegion>
          <Text centred variant={warning ? 'strong' : 'small'} tone={warning ? 'warn' : 'neutral'}>
            {hint}
          </Text>
        </LiveRegion>
      ) : null}
      <Button large kind="primary" testID={focused ? testID : undefined} resting={resting} {...button} />
    </>
  );
}
