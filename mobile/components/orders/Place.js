import { View } from 'react-native';
import { Text } from '../common';

/** Where to go, large, over who or what is there. */
export function Place({ lead, rest }) {
  return (
    <View style={{ gap: 4 }}>
      <Text selectable variant="action">
        {lead}
      </Text>
      <Text selectable variant="strong" tone="neutral">
        {rest}
      </Text>
    </View>
  );
}
