import { View } from 'react-native';
import { Text } from '../common';

/** Where to go, large, over who or what is there. `children` go between the two. */
export function Place({ lead, rest, children }) {
  return (
    <View style={{ gap: 4 }}>
      <Text selectable variant="action">
        {lead}
      </Text>
      {children}
      <Text selectable variant="strong" tone="neutral">
        {rest}
      </Text>
    </View>
  );
}
