import { StyleSheet, View } from 'react-native';
import { layout, sizes } from '../../constants/theme';
import { Heading, Hint } from './Text';

/** The header of a tab's first screen. `children` go under the title. */
export function TitleBar({ title, subtitle, action, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Heading variant="title">{title}</Heading>
        <Hint>{subtitle}</Hint>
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
