import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes } from '../../constants/theme';
import { Text } from './Text';

/** The header of a tab's first screen. `children` go under the title. */
export function TitleBar({ title, subtitle, action, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color={colors.muted}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, gap: 4, paddingHorizontal: sizes.gutter, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
});
