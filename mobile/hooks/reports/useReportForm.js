import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { keepDraft } from '../../store/orders/dismiss';
import { createReport, deleteReport, editReport } from '../../store/outbox/taps';
import { noticeShown } from '../../store/state/notices';
import { useJustChanged } from '../common/useJustChanged';
import { useTexts } from '../common/useTexts';

const BLANK = { reason: '', comment: '' };

/** A second tap on Save would meet the emptied form. */
const SAVE_REST_MS = 800;

/** One form that writes a new report or edits an old one. Typed text is never dropped without a question. */
export function useReportForm(orderId, { showTop }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useTexts();
  const [draft] = useState(() => store.getState().notices.draft);
  const resumed = draft?.orderId === orderId ? draft : null;
  const [editingId, setEditingId] = useState(resumed?.reportId ?? null);
  const [saves, setSaves] = useState(0);
  const justSaved = useJustChanged(saves, SAVE_REST_MS) && saves > 0;
  const { control, handleSubmit, reset, subscribe, formState } = useForm({
    defaultValues: BLANK,
    mode: 'onChange',
  });
  const { dirtyFields, isSubmitting } = formState;
  const hasTyped = Boolean(dirtyFields.comment);

  useEffect(() => {
    if (resumed) reset({ reason: resumed.reason, comment: resumed.comment }, { keepDefaultValues: true });
  }, [reset, resumed]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) =>
          name && dispatch(keepDraft(values.comment ? { orderId, reportId: editingId, ...values } : null)),
      }),
    [dispatch, subscribe, orderId, editingId],
  );

  const mayDiscard = async () =>
    !hasTyped ||
    ask({ title: t('report.discardTitle'), confirm: t('report.discard'), cancel: t('report.keep') });

  usePreventRemove(hasTyped, async ({ data }) => {
    if (!(await mayDiscard())) return;
    dispatch(keepDraft(null));
    navigation.dispatch(data.action);
  });

  function open(report) {
    dispatch(keepDraft(null));
    setEditingId(report?.id ?? null);
    reset(report ? { reason: report.reason, comment: report.comment } : BLANK);
  }

  async function save(values) {
    if (!(await dispatch(editingId ? editReport(orderId, editingId, values) : createReport(orderId, values))))
      return;
    open(null);
    setSaves(saves + 1);
    showTop();
    // With its offer gone, the screen has no list in which to show the report.
    if (!store.getState().orders.byId[orderId]) dispatch(noticeShown({ kind: 'reportSaved' }));
  }

  return {
    control,
    editingId,
    saving: isSubmitting,
    justSaved,
    submit: handleSubmit(save, (errors) => errors.reason && showTop()),
    /** Opens `report` for editing, or a blank form for null. */
    async edit(report) {
      if (await mayDiscard()) open(report);
    },
    async remove(report) {
      const answers = { confirm: t('report.delete'), cancel: t('common.cancel') };
      if (await ask({ title: t('report.deleteTitle'), ...answers }))
        await dispatch(deleteReport(orderId, report.id));
    },
  };
}
