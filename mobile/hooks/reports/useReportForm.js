import { canChangeReports } from '@courier-delivery/rules';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { dropDraft, keepDraft } from '../../store/orders/drafts';
import { createReport, deleteReport, editReport } from '../../store/outbox/taps';
import { selectDraft } from '../../store/state/drafts';
import { noticeShown } from '../../store/state/notices';
import { useJustChanged } from '../common/useJustChanged';
import { useTexts } from '../common/useTexts';

/** A second tap on Save would meet the emptied form. */
const SAVE_REST_MS = 800;

const fieldsOf = (source) => ({ reason: source?.reason ?? '', comment: source?.comment ?? '' });

/** A reason alone is one tap, so a new report has nothing to lose until it has a comment. */
function hasUnsavedText({ reason, comment }, edited) {
  return edited ? reason !== edited.reason || comment !== edited.comment : comment !== '';
}

export const useHasDraft = (subject) => useSelector((state) => Boolean(selectDraft(state, subject)));

/** One form that writes a new report or edits an old one. Typed text is never dropped without a question. */
export function useReportForm(orderId, order, { showTop }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useTexts();
  const [edited, setEdited] = useState(null);
  const [saves, setSaves] = useState(0);
  // An offer may go while its report is being typed.
  const [code] = useState(order?.code);
  const justSaved = useJustChanged(saves, SAVE_REST_MS, { atMount: false });

  const reportId = edited?.id ?? null;
  const hasDraft = useHasDraft({ orderId, reportId });
  const isEditable =
    order && canChangeReports(order.status) && order.reports.some(({ id }) => id === reportId);

  const fieldsFor = (report) =>
    fieldsOf(selectDraft(store.getState(), { orderId, reportId: report?.id }) ?? report);
  const { control, handleSubmit, reset, subscribe, formState } = useForm({
    defaultValues: fieldsFor(null),
    mode: 'onChange',
  });

  useEffect(() => {
    function noteTyping({ name, values }) {
      // A reset names no field.
      if (!name) return;
      const draft = { orderId, code, reportId, ...values };
      dispatch(hasUnsavedText(values, edited) ? keepDraft(draft) : dropDraft(draft));
    }
    return subscribe({ formState: { values: true }, callback: noteTyping });
  }, [dispatch, subscribe, orderId, code, reportId, edited]);

  /** Resolves to whether the form is free to be left. */
  async function discard() {
    const question = {
      title: t('report.discardTitle'),
      confirm: t('report.discard'),
      cancel: t('report.keep'),
    };
    if (hasDraft && !(await ask(question))) return false;
    dispatch(dropDraft({ orderId, reportId }));
    return true;
  }

  usePreventRemove(hasDraft, async ({ data }) => {
    if (await discard()) navigation.dispatch(data.action);
  });

  /** Opens `report` for editing, or the new report for null. What was typed for either comes back. */
  function open(report) {
    setEdited(report);
    reset(fieldsFor(report));
  }

  async function save(values) {
    const saved = await dispatch(
      isEditable ? editReport(orderId, reportId, values) : createReport(orderId, values),
    );
    if (!saved) return;
    dispatch(dropDraft({ orderId, reportId }));
    open(null);
    setSaves(saves + 1);
    showTop();
    // With its offer gone, the screen has no list in which to show the report.
    if (!store.getState().orders.byId[orderId]) dispatch(noticeShown({ kind: 'reportSaved' }));
  }

  async function cancelEdit() {
    if (await discard()) open(null);
  }

  async function remove(report) {
    const question = {
      title: t('report.deleteTitle'),
      confirm: t('report.delete'),
      cancel: t('common.cancel'),
    };
    const isDeleted = (await ask(question)) && (await dispatch(deleteReport(orderId, report.id)));
    if (isDeleted) dispatch(dropDraft({ orderId, reportId: report.id }));
  }

  return {
    control,
    isEditing: Boolean(edited),
    // The order was delivered, or the report went, during the edit. Its text can still go as a new report.
    isTooLateToEdit: Boolean(edited) && !isEditable,
    saving: formState.isSubmitting,
    justSaved,
    submit: handleSubmit(save, (errors) => errors.reason && showTop()),
    edit: open,
    cancelEdit,
    remove,
  };
}
