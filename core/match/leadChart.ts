import { bySide } from './sides';

/** So that a short or level set is not drawn as a few huge bars. */
const FEWEST_POINTS = 24;
const SMALLEST_PEAK = 3;

/**
 * Who led after each point, as one SVG path a team: A's bars rise from y = 0 and B's hang from it.
 * It is meant to be stretched, with `preserveAspectRatio="none"`.
 */
export function leadChart(leads: readonly number[]) {
  const leadsOf = bySide((side) => leads.map((lead) => Math.max(0, side === 'A' ? lead : -lead)));
  const biggest = bySide((side) => Math.max(0, ...leadsOf[side]));
  const peak = Math.max(SMALLEST_PEAK, biggest.A, biggest.B);
  const width = Math.max(FEWEST_POINTS, leads.length);
  return {
    biggest,
    viewBox: `0 ${-peak} ${width} ${peak * 2}`,
    axis: `M0 0H${width}`,
    bars: bySide((side) =>
      leads
        .map((lead, index) => (leadsOf[side][index] ? `M${index}.1 0v${-lead}h.8V0z` : ''))
        .join(''),
    ),
  };
}
