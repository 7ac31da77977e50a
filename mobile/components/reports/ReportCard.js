import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Button, Card, Text } from '../common';
import { Receipt } from '../delivery/Receipt';

export function ReportCard({ report, changeable, onEdit, onDelete }) {
  const { t } = useTexts();
  return (
    <Card testID="report" style={styles.card}>
      <Text variant="heading">{t(`report.reason.${report.reason}`)}</Text>
      {report.comment ? <Text selectable>{report.comment}</Text> : null}
      <Receipt pendingSync={report.pendingSync} sentText={t('report.sent')} />
      {changeable && (
        <View style={layout.wrap}>
          <Button
            kind="secondary"
            icon="pencil"
            label={t('report.edit')}
            onPress={() => onEdit(report)}
            style={styles.action}
          />
          <Button
            kind="secondary"
            danger
            icon="trash"
            label={t('report.delete')}
            onPress={() => onDelete(report)}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, action: { flexGrow: 1 } });
