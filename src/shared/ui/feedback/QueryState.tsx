import { NavigationContext } from '@react-navigation/native';
import type { FetchStatus } from '@tanstack/react-query';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus } from '../../api';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps<Data> {
  /** The result of a generated query hook or of `usePagedQuery`. */
  query: { data: Data | undefined; error: unknown; fetchStatus: FetchStatus; refetch(): unknown };
  /** Skeletons in the shape of the content. */
  skeleton: ReactNode;
  /** Replaces the "No longer available" state of a 404. */
  notFound?: ReactNode;
  /** Uses the small states, for a sheet or one section of a screen. */
  isCompact?: boolean;
  children(data: Data): ReactNode;
}

function NotFoundState({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const backAction = navigation?.canGoBack()
    ? { label: t('states.goBack'), onPress: () => navigation.goBack() }
    : undefined;

  return (
    <EmptyState
      illustration="search"
      title={t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
      action={isCompact ? undefined : backAction}
      isCompact={isCompact}
    />
  );
}

/** Renders cached data even if a refetch failed, unless the server answered 404. */
export function QueryState<Data>({
  query,
  skeleton,
  notFound,
  isCompact,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (hasErrorStatus(query.error, 404)) return notFound ?? <NotFoundState isCompact={isCompact} />;
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        illustration="offline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} isCompact={isCompact} />
    );
  }
  return <LoadingState>{skeleton}</LoadingState>;
}
