import { useShownVerdict, useTexts } from '../../hooks';
import { Chip } from '../common';

const GOOD = { tone: 'good', icon: 'checkmark-circle' };
const RISKY = { tone: 'warn', icon: 'hourglass' };
const BAD = { tone: 'bad', icon: 'alert-circle' };
const LOOKS = {
  spare: GOOD,
  fits: GOOD,
  tight: RISKY,
  alreadyLate: RISKY,
  late: BAD,
  delays: BAD,
  bothLate: BAD,
  atLimit: { icon: 'layers' },
  noPosition: { icon: 'locate' },
  locationNeeded: { icon: 'location' },
  presenceOff: { icon: 'moon' },
};

function wordsFor({ kind, minutes = 0, delayed = [], codes = [] }, { t, format }) {
  const named = delayed.map((order) => `${order.code} ${format.duration(order.minutes)}`);
  return t(`verdict.${kind}`, {
    time: format.duration(minutes),
    delayed: named.join(t('units.and')),
    codes: codes.join(t('units.and')),
  });
}

export function VerdictChip({ verdict, ...chip }) {
  const texts = useTexts();
  const shown = useShownVerdict(verdict);
  return <Chip label={wordsFor(shown, texts)} {...LOOKS[shown.kind]} {...chip} />;
}
