import type { IconName } from '@/components/ui';
import { formatDay } from '@/helpers/formatTime';
import type { Entitlement, Offers, PlanId } from '@/lib/billing';
import { FREE_DRIVES, FREE_RUNS_PER_MONTH, type ProFeature } from '@/lib/plan';

/** Why the paywall opened. */
export const LOCK_REASONS: Record<ProFeature, string> = {
  zeroToSixty: `You’ve had this month’s ${FREE_RUNS_PER_MONTH} free 0–60 times. Later runs are saved, and Pro shows their times.`,
  laps: 'Lap times, sectors and the live gap are part of Pro.',
  history: `Your ${FREE_DRIVES} newest drives are free. Older ones are kept, and Pro opens them.`,
  adapter: 'Connecting a real OBD2 adapter is part of Pro.',
  designs: 'This cockpit design is part of Pro.',
  templates: 'This share template is part of Pro.',
  video: 'Exporting a video is part of Pro.',
};

export const BENEFITS: readonly { icon: IconName; text: string }[] = [
  { icon: 'stopwatch-outline', text: 'Unlimited 0–60 times' },
  { icon: 'flag-outline', text: 'Laps, sectors and live gap' },
  { icon: 'time-outline', text: 'Your whole history' },
  { icon: 'hardware-chip-outline', text: 'Live OBD2 engine data' },
  { icon: 'color-palette-outline', text: '16 cockpit designs, 4 schemes' },
  { icon: 'share-outline', text: 'All share templates and video' },
];

export const describeEntitlement = ({ expiresAt }: Entitlement): string =>
  expiresAt === null ? 'Lifetime plan' : `Yearly plan, until ${formatDay(expiresAt)}`;

/** The buy button's words and its price, which a small screen may show nowhere else. */
export function describePurchase(
  { yearly, lifetime }: Offers,
  planId: PlanId,
): { action: string; terms: string } {
  if (planId === 'lifetime')
    return { action: 'Buy lifetime plan', terms: `${lifetime.price} once` };
  return yearly.trialEligible
    ? { action: `Start ${yearly.trialDays}-day free trial`, terms: `Then ${yearly.price} a year` }
    : { action: 'Buy yearly plan', terms: `${yearly.price} a year` };
}
