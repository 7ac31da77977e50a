import { canChangeReports } from '@courier-delivery/rules';
import { useRef } from 'react';
import { BackBar, Banner, Button, Page } from '../components/common';
import { CallButton } from '../components/delivery/CallButton';
import { ReportCard } from '../components/reports/ReportCard';
import { ReportForm } from '../components/reports/ReportForm';
import { Screen } from '../components/Screen';
import { useOpenOrder, useReportForm, useTexts } from '../hooks';

export function ProblemReportScreen({ route }) {
  const { t } = useTexts();
  const { orderId } = route.params;
  const page = useRef(null);
  // A report can still be finished and sent after its offer has gone.
  const { order } = useOpenOrder(orderId, { leaveWhenGone: false });
  const form = useReportForm(orderId, order, { showTop: () => page.current?.scrollTo({ y: 0 }) });
  const listed = order && !form.isEditing ? order.reports : [];
  const savesChanges = form.isEditing && !form.isTooLateToEdit;

  return (
    <Screen
      header={<BackBar title={t('report.title')} />}
      footer={
        <Button
          testID="save-report"
          kind="primary"
          label={t(savesChanges ? 'report.saveChanges' : 'report.save')}
          busy={form.saving}
          resting={form.justSaved}
          onPress={() => form.submit()}
        />
      }
    >
      <Page ref={page}>
        {listed.map((report) => (
          <ReportCard
            key={report.id}
            orderId={orderId}
            report={report}
            changeable={canChangeReports(order.status)}
            onEdit={form.edit}
            onDelete={form.remove}
          />
        ))}
        {form.isTooLateToEdit && <Banner title={t('report.tooLateToEdit')} lines={[t('report.saveAsNew')]} />}
        <ReportForm control={form.control} onCancel={form.isEditing ? form.cancelEdit : undefined} />
        <CallButton whom="dispatch" />
      </Page>
    </Screen>
  );
}
