import type { PlanInput } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { addDays, formatWeekdayDate } from '@/shared/lib/dates';
import { confirmAction } from '@/shared/ui';

/** Returns the plan to save, or null if the user refuses to remove the days after `endDate`. */
export async function confirmPlan(
  plan: PlanInput,
  startDate: string,
  endDate: string,
): Promise<PlanInput | null> {
  const days = plan.days.filter((day) => addDays(startDate, day.dayOffset) <= endDate);
  const removedCount = plan.days.length - days.length;
  if (removedCount > 0) {
    const isConfirmed = await confirmAction({
      title: i18n.t('plan:shorten.title', {
        count: removedCount,
        first: days.length + 1,
        last: plan.days.length,
      }),
      message: i18n.t('plan:shorten.message', { date: formatWeekdayDate(endDate) }),
      confirmLabel: i18n.t('plan:shorten.confirm'),
      cancelLabel: i18n.t('common:discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return null;
  }

  const agenda = plan.agenda
    .filter((item) => item.dayIndex < days.length)
    .map((item) => ({
      ...item,
      title: item.title.trim() || i18n.t('plan:editor.defaultAgendaTitle'),
    }));
  return { days, agenda };
}
