import { useHasDraft, useTexts } from '../../hooks';
import { Button, Card, Row, Text } from '../common';
import { Receipt } from '../delivery/Receipt';

export function ReportCard({ orderId, report, changeable, onEdit, onDelete }) {
  const { t } = useTexts();
  const hasDraft = useHasDraft({ orderId, reportId: report.id });
  return (
    <Card testID="report" gap={6}>
      <Text variant="heading">{t(`report.reason.${report.reason}`)}</Text>
      {report.comment ? <Text selectable>{report.comment}</Text> : null}
      <Receipt pendingSync={report.pendingSync} sentText={t('report.sent')} />
      {changeable && hasDraft && <Text variant="strong">{t('report.unsavedEdit')}</Text>}
      {changeable && (
        <Row wrap>
          <Button icon="pencil" label={t('report.edit')} onPress={() => onEdit(report)} grow />
          <Button danger icon="trash" label={t('report.delete')} onPress={() => onDelete(report)} grow />
        </Row>
      )}
    </Card>
  );
}
