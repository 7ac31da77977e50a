import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { createReport, deleteReport, editReport } from '../../store/outbox/taps';
import { useTexts } from '../common/useTexts';

const BLANK = { reason: '', comment: '' };

/** One form that writes a new report or edits an old one. Typed text is never dropped without a question. */
export function useReportForm(orderId, { showTop }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useTexts();
  const [editingId, setEditingId] = useState(null);
  const { control, handleSubmit, reset, formState } = useForm({ defaultValues: BLANK, mode: 'onChange' });
  const { dirtyFields, isSubmitting } = formState;
  const hasTyped = Boolean(dirtyFields.comment);

  const mayDiscard = async () =>
    !hasTyped ||
    ask({ title: t('report.discardTitle'), confirm: t('report.discard'), cancel: t('report.keep') });

  usePreventRemove(hasTyped, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });

  function open(report) {
    setEditingId(report?.id ?? null);
    reset(report ? { reason: report.reason, comment: report.comment } : BLANK);
  }

  async function save(values) {
    if (!(await dispatch(editingId ? editReport(orderId, editingId, values) : createReport(orderId, values))))
      return;
    open(null);
    showTop();
  }

  return {
    control,
    editingId,
    saving: isSubmitting,
    submit: handleSubmit(save, (errors) => errors.reason && showTop()),
    /** Opens `report` for editing, or a blank form for null. */
    async edit(report) {
      if (await mayDiscard()) open(report);
    },
    async remove(report) {
      const question = {
        title: t('report.deleteTitle'),
        confirm: t('report.delete'),
        cancel: t('common.cancel'),
      };
      if (await ask(question)) await dispatch(deleteReport(orderId, report.id));
    },
  };
}
