import compact from 'lodash/compact';
import type { UntestedRange } from '../domain/report/untestedRange';
import type { Verdict } from '../domain/report/verdict';
import type { Tone } from '../theme/palette';

export const VERDICT_LABELS: Record<Verdict, { title: string; tone: Tone; icon: string }> = {
  dangerouslyLean: { title: 'Dangerously lean', tone: 'danger', icon: 'exclamation-circle' },
  leanAndOverheated: {
    title: 'Dangerous: lean and hot',
    tone: 'danger',
    icon: 'exclamation-circle',
  },
  leanUnderLoad: { title: 'Lean under load', tone: 'warning', icon: 'exclamation-triangle' },
  overheated: { title: 'Dangerously hot', tone: 'danger', icon: 'thermometer-full' },
  hot: { title: 'Engine ran hot', tone: 'warning', icon: 'thermometer-three-quarters' },
  needsInspection: { title: 'Check the bike', tone: 'warning', icon: 'wrench' },
  needsTuning: { title: 'Needs tuning', tone: 'accent', icon: 'sliders-h' },
  closer: { title: 'Closer to target', tone: 'live', icon: 'arrow-up' },
  worse: { title: 'Worse than before', tone: 'warning', icon: 'arrow-down' },
  onTarget: { title: 'On target', tone: 'success', icon: 'check' },
  notEnoughData: { title: 'Not enough data', tone: 'secondary', icon: 'question' },
};

/** Such as "Not tested above 9000 rpm". Null if the ride reached the end of both axes. */
export function describeUntestedRange({ aboveRpm, aboveTpsPct }: UntestedRange): string | null {
  const limits = compact([
    aboveRpm !== null && `${aboveRpm} rpm`,
    aboveTpsPct !== null && `${aboveTpsPct} % throttle`,
  ]);
  return limits.length > 0 ? `Not tested above ${limits.join(' or ')}` : null;
}
