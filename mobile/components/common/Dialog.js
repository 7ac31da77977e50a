import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * With a `cancel`, the question is about losing something, and the safe answer is the prominent one.
 * An `alternative` is a third button, whose answer is 'alternative'.
 */
export function Dialog({ title, lines = [], confirm, alternative, cancel, onAnswer }) {
  const buttons = (
    <>
      {alternative ? (
        <Button testID="dialog-alternative" label={alternative} onPress={() => onAnswer('alternative')} />
      ) : null}
      <Button
        testID="dialog-confirm"
        label={confirm}
        kind={cancel ? 'secondary' : 'primary'}
        danger={Boolean(cancel)}
        onPress={() => onAnswer(true)}
      />
      {cancel ? (
        <Button testID="dialog-cancel" kind="primary" label={cancel} onPress={() => onAnswer(false)} />
      ) : null}
    </>
  );
  return (
    <Sheet title={title} onClose={() => onAnswer(false)} footer={buttons}>
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Sheet>
  );
}
