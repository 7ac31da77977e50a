import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** With a `cancel`, the question is about losing something, and the safe answer is the prominent one. */
export function Dialog({ title, lines = [], confirm, cancel, onAnswer }) {
  const buttons = (
    <>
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
