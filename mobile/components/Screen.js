import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../constants/theme';
import { BAR_GROWTH, Fill, TextGrowth } from './common';
import { Notices } from './notices/Notices';
import { UndoBar } from './notices/UndoBar';

/** Notices sit between the content and the footer, so that neither a row nor the step button moves for one. */
export function Screen({ header, footer, children }) {
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top }]}>
        <TextGrowth value={BAR_GROWTH}>{header}</TextGrowth>
      </View>
      {focused && <UndoBar />}
      <Fill>{children}</Fill>
      {focused && <Notices />}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.card },
  footer: {
    gap: 6,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 10,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
