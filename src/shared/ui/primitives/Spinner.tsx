import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '../../config';
import { useThemeColors } from '../theme/color-scheme';

/** For an action or a next page. A screen that is loading shows a skeleton instead. */
export function Spinner({ color = 'primary' }: { color?: ColorToken }): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors[color]} />;
}
