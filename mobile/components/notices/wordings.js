import { offerFigures } from '@courier-delivery/rules';
import { joinParts } from '../../utils/userText';

const GOOD_NEWS = ['assigned', 'reportSaved', 'testPush'];

/** By field, the line that gives a corrected order's new value. */
const CORRECTED = {
  address: (order, { t }) => t('corrected.address', { value: order.guestAddress }),
  pin: (_order, { t }) => t('corrected.pin'),
  note: ({ guestNote }, { t }) =>
    guestNote ? t('corrected.note', { value: guestNote }) : t('corrected.noNote'),
  contact: (order, { t }) =>
    t('corrected.contact', { value: joinParts([order.guestLabel, order.guestPhone], ', ') }),
  pay: (order, { t, format }) => t('corrected.pay', { value: format.money(order.payout, order.currency) }),
  readyAt: ({ readyAt }, { t, format }) =>
    readyAt ? t('corrected.readyAt', { value: format.time(readyAt) }) : t('corrected.readyNow'),
  venue: ({ venue }, { t }) => t('corrected.venue', { value: joinParts([venue.name, venue.address], ', ') }),
  venuePin: (_order, { t }) => t('corrected.venuePin'),
};

const orderName = (code, t) => code && t('detail.title', { code });
const reportText = ({ reason, comment }, t) => [reason && t(`report.reason.${reason}`), comment];

/** By a notice's type, its banner's props, from its details and the texts. */
export const WORDINGS = {
  cancellation: ({ code, venue, goods }, { t }) => ({
    tone: 'bad',
    title: t('notice.cancelled'),
    lines: [joinParts([code, venue]), goods && t(`notice.goods.${goods}`)],
  }),

  reissue({ code, keepsGoods, wasHandedOver }, { t }) {
    if (wasHandedOver)
      return {
        tone: 'bad',
        title: t('notice.cancelled'),
        lines: [orderName(code, t), t('notice.notCounted')],
      };
    return {
      icon: 'create',
      title: t('corrected.title', { code }),
      lines: [t('notice.confirmAgain'), keepsGoods && t('notice.keepGoods')],
    };
  },
  correction: ({ order, fields }, texts) => ({
    icon: 'create',
    title: texts.t('corrected.title', { code: order.code }),
    lines: fields.map((field) => CORRECTED[field](order, texts)),
  }),

  payCut: ({ payBefore, order: { payout, currency } }, { t, format }) => ({
    tone: 'bad',
    icon: 'trending-down',
    title: t('notice.payCut', {
      was: format.money(payBefore, currency),
      now: format.money(payout, currency),
    }),
  }),
  doorMoved: ({ order }, { t, format }) => ({
    tone: 'bad',
    icon: 'location',
    title: t('notice.doorMoved', { distance: format.distance(offerFigures(order).toGuestMeters) }),
  }),
  message: ({ kind, code }, { t }) => ({
    ...(GOOD_NEWS.includes(kind) && { tone: 'brand', icon: 'notifications' }),
    title: t(`notice.${kind}`),
    lines: [orderName(code, t)],
  }),

  locationGap: ({ minutes }, { t, format }) => ({
    title: t('tracking.gap.title', { time: format.duration(minutes) }),
    lines: [t('tracking.gap.lost')],
  }),

  refusedReport: (report, { t }) => ({
    title: t(report.kind === 'deleteReport' ? 'notice.deleteRefused' : 'notice.reportRefused'),
    lines: [
      orderName(report.code, t),
      t(`notice.refusal.${report.why}`, { defaultValue: t('notice.refusal.invalid') }),
      ...reportText(report, t),
    ],
  }),

  strandedDraft: (draft, { t }) => ({
    title: t('report.neverSaved'),
    lines: [orderName(draft.code, t), ...reportText(draft, t)],
  }),

  connection({ offline, unsent, count }, { t, format }) {
    const waiting = offline ? 'notice.offlineWaiting' : 'notice.waiting';
    return {
      tone: 'neutral',
      icon: 'cloud-offline',
      title: count > 0 ? t(waiting, { count, what: format.unsent(unsent) }) : t('notice.offline'),
    };
  },
};
