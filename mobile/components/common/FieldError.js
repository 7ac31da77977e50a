import { tones } from '../../constants/theme';
import { Text } from './Text';

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <Text role="alert" variant="small" color={tones.bad.color}>
      {error.message}
    </Text>
  );
}
