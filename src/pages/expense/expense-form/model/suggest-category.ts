import type { ExpenseCategory } from '@/shared/api';
import { i18n } from '@/shared/i18n';

/** Returns the category of the first word of `title` that starts with a known keyword. */
export function suggestCategory(title: string): ExpenseCategory {
  const keywordLists = Object.entries(i18n.t('expense:categoryKeywords', { returnObjects: true }));

  for (const word of title.toLowerCase().split(/\s+/)) {
    const match = keywordLists.find(([, keywords]) =>
      keywords.split(' ').some((keyword) => word.startsWith(keyword)),
    );
    if (match) return match[0] as ExpenseCategory;
  }
  return 'other';
}
