import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, sizes } from '../constants/theme';
import { BAR_GROWTH, Steady, TextGrowth } from './common';
import { Notices } from './notices/Notices';
import { UndoBar } from './notices/UndoBar';
import { DutyNotice } from './settings/DutyNotice';

/**
 * Notices sit between the content and the footer, so that neither a row nor the step button moves for one.
 * The Undo bar does move the content, which then takes no tap for a moment.
 */
export function Screen({ header, footer, children }) {
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const [undoBarHeight, setUndoBarHeight] = useState(0);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top }]}>
        <TextGrowth value={BAR_GROWTH}>{header}</TextGrowth>
      </View>
      <View onLayout={({ nativeEvent }) => setUndoBarHeight(nativeEvent.layout.height)}>
        {focused && <UndoBar />}
      </View>
      <Steady place={undoBarHeight} atMount={false} style={layout.fill}>
        {children}
      </Steady>
      {focused && <Notices />}
      {focused && <DutyNotice />}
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
