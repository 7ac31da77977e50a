import { View } from 'react-native';

/** TalkBack speaks what changes inside. Only a View can ask for that, and only one that isn't flattened away. */
export const LiveRegion = (props) => <View collapsable={false} aria-live="polite" {...props} />;
