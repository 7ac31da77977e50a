import { Text as NativeText } from 'react-native';
import { colors, typeScale } from '../../constants/theme';

/** Text that is already large grows less, so that it still fits a narrow phone at 200%. */
const GROWTH = { digits: 1.2, title: 1.3, figure: 1.4, action: 1.5 };

export function Text({ variant = 'body', color = colors.ink, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH[variant] ?? 2}
      style={[typeScale[variant], { color }, style]}
      {...props}
    />
  );
}
