import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText, useWindowDimensions } from 'react-native';
import { colors, layout, tones, typeScale } from '../../constants/theme';

/** Text that is already large grows less, so that it still fits a narrow phone at 200%. */
const GROWTH = { digits: 1.2, title: 1.3, figure: 1.4, action: 1.5 };

/** How far the system's text size may enlarge the text below. Bars that never scroll away lower it. */
export const TextGrowth = createContext(2);
export const BAR_GROWTH = 1.2;

/** Whether text is so large that things side by side should stack. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.3;

// A browser works a sheet's styles out once, at the start, and any other at every redraw.
const variants = StyleSheet.create(typeScale);
const INKS = [...Object.values(colors), ...Object.values(tones).map(({ color }) => color)];
const inks = StyleSheet.create(Object.fromEntries(INKS.map((color) => [color, { color }])));

/** `tone` or a `color` of the theme colours it, and `fill` gives it the room that is left in a row. */
export function Text({ variant = 'body', tone, color, fill, centred, style, ...props }) {
  const most = Math.min(useContext(TextGrowth), GROWTH[variant] ?? Infinity);
  const ink = inks[color ?? tones[tone]?.color ?? colors.ink];
  const look = [styles.text, variants[variant], ink, fill && layout.fill, centred && styles.centred, style];
  return <NativeText maxFontSizeMultiplier={most} style={look} {...props} />;
}

const mutedColor = (onGrey) => (onGrey ? colors.mutedOnGrey : colors.muted);

/** A quiet line beside something that matters more. With no words it takes no room. */
export const Hint = ({ onGrey, ...props }) =>
  props.children ? <Text variant="small" color={mutedColor(onGrey)} {...props} /> : null;

export const Heading = (props) => <Text role="heading" variant="heading" {...props} />;

/** The small capitals over a card or a section. */
export const Label = ({ onGrey, ...props }) => (
  <Heading variant="label" color={mutedColor(onGrey)} {...props} />
);

const styles = StyleSheet.create({
  // A browser would otherwise widen a text to its longest word, which may be a link.
  text: { minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
