import { commentLength, MAX_COMMENT_LENGTH as limit, REPORT_REASONS } from '@courier-delivery/rules';
import { useController } from 'react-hook-form';
import { useTexts } from '../../hooks';
import { Button, Card, FieldError, RadioGroup, TextField } from '../common';

export function ReportForm({ control, onCancel }) {
  const { t } = useTexts();
  const rules = { required: t('report.reasonMissing') };
  const { field, fieldState } = useController({ control, name: 'reason', rules });
  const title = t(onCancel ? 'report.editing' : 'report.new');
  return (
    <Card label={title}>
      <FieldError error={fieldState.error} />
      <RadioGroup
        label={title}
        options={REPORT_REASONS}
        labelOf={(reason) => t(`report.reason.${reason}`)}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        multiline
        control={control}
        name="comment"
        label={t('report.comment')}
        describe={(comment) => t('report.counter', { used: commentLength(comment), limit })}
        rules={{ validate: (comment) => commentLength(comment) <= limit || t('report.tooLong', { limit }) }}
      />
      {onCancel && <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />}
    </Card>
  );
}
