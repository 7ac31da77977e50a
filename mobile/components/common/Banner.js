import { StyleSheet, View } from 'react-native';
import { layout, radii, tones } from '../../constants/theme';
import { useAnnouncement, useTexts } from '../../hooks';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

export function Banner({ title, lines = [], tone = 'warn', icon = 'alert-circle', onDismiss, children }) {
  const { t } = useTexts();
  const { color, tint } = tones[tone];
  useAnnouncement([title, ...lines].filter(Boolean).join('. '));
  return (
    <LiveRegion role="alert" style={[styles.banner, { backgroundColor: tint, borderColor: `${color}33` }]}>
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} selectable variant="small" color={color}>
            {line}
          </Text>
        ))}
        {children}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.row, gap: 10, borderRadius: radii.section, borderWidth: 1, paddingHorizontal: 12 },
  words: { flex: 1, gap: 2, paddingVertical: 8 },
  dismiss: { marginRight: -12, marginLeft: -8 },
});
