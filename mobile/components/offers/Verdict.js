import { colourOf } from '@courier-delivery/rules';
import { useConfirmableFrom, useTexts, useWhyNoVerdict } from '../../hooks';
import { Chip } from '../common';

const GOOD = { tone: 'good', icon: 'checkmark-circle' };
const TIMER = { tone: 'warn', icon: 'timer' };
const GUEST = { tone: 'warn', icon: 'person' };
const HARM = { tone: 'bad', icon: 'alert-circle' };
const TIMER_RISKS = { late: 'late', bothLate: 'late', tight: 'tight', alreadyLate: 'alreadyLate' };
const NO_VERDICT_ICONS = {
  atLimit: 'layers',
  noPosition: 'locate',
  locationNeeded: 'location',
  presenceOff: 'moon',
};

/** A chip's props for each thing that a verdict has to say, the gravest first. */
function findingsOf(verdict, offer, { t, format }) {
  const { kind, minutes = 0, delayed, lateGuests, codes = [] } = verdict;
  const time = format.duration(minutes);
  if (colourOf(verdict) === 'green') return [{ ...GOOD, label: t(`verdict.${kind}`, { time }) }];

  const findings = [];
  if (delayed.length > 0) {
    const named = delayed.map((order) => `${order.code} ${format.duration(order.minutes)}`);
    findings.push({ ...HARM, label: t('verdict.delays', { delayed: named.join(t('units.and')) }) });
  }
  for (const guest of lateGuests.filter(({ isLateAnyway }) => !isLateAnyway)) {
    const words = guest.code === offer.code ? 'verdict.guestLate' : 'verdict.otherGuestLate';
    findings.push({ ...GUEST, label: t(words, { code: guest.code, time: format.duration(guest.minutes) }) });
  }
  if (kind in TIMER_RISKS) {
    const label = t(`verdict.${TIMER_RISKS[kind]}`, { time, codes: codes.join(t('units.and')) });
    findings.push({ ...TIMER, label });
  }
  // It is the same on every card, so it must not hide what sets this one apart.
  for (const { code } of lateGuests.filter(({ isLateAnyway }) => isLateAnyway)) {
    findings.push({ ...GUEST, label: t('verdict.guestAlreadyLate', { code }) });
  }
  return findings;
}

/** A card's one verdict, or why there is none. `inFull` has a chip for every risk. */
export function Verdict({ offer, verdict, inFull }) {
  const texts = useTexts();
  const when = useConfirmableFrom(offer);
  const reason = useWhyNoVerdict() ?? (verdict ? null : 'noPosition');
  if (when) return <Chip large={inFull} icon="calendar" label={texts.t('verdict.tooEarly', { when })} />;
  if (reason)
    return <Chip large={inFull} icon={NO_VERDICT_ICONS[reason]} label={texts.t(`verdict.${reason}`)} />;

  const findings = findingsOf(verdict, offer, texts);
  if (!inFull) return <Chip {...findings[0]} />;
  return findings.map((finding) => <Chip large key={finding.label} {...finding} />);
}
