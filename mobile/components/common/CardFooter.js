import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../constants/theme';

export function CardFooter({ style, children }) {
  return (
    <View style={styles.footer}>
      {/* iOS dashes only a border that runs all round, so one edge of a box is shown. */}
      <View style={styles.ruleWindow}>
        <View style={styles.rule} />
      </View>
      <View style={[layout.wrap, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10 },
  ruleWindow: { height: 1, overflow: 'hidden' },
  rule: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.line },
});
