import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { getErrorMessage } from '../../i18n';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Shown through `getErrorMessage`. */
  error: unknown;
  onRetry(): void;
  /** The default is "Couldn't load this". */
  title?: string;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, title, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={hasErrorCode(error, 'offline') ? 'offline' : 'error'}
      title={title ?? t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
