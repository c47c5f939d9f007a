import { i18n } from '../i18n';

/** "850 m", "4.2 km" or "1,250 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return i18n.t('place:units.metres', { value: roundedM });
  const distanceKm = Number((distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0));
  return i18n.t('place:units.kilometres', { value: distanceKm.toLocaleString(i18n.language) });
}

/** "50 min", "1 h" or "1 h 50 min". */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.hours === 0) return i18n.t('place:units.minutes', values);
  return i18n.t(values.minutes === 0 ? 'place:units.hours' : 'place:units.hoursAndMinutes', values);
}
