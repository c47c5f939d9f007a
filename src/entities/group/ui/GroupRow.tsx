import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupListItem } from '@/shared/api';
import { ListRow } from '@/shared/ui';

interface GroupRowProps {
  group: GroupListItem;
  detail: ReactNode;
  onPress?(): void;
}

export function GroupRow({ group, ...rowProps }: GroupRowProps): ReactNode {
  const { t } = useTranslation('event');
  return (
    <ListRow
      icon={UsersRound}
      title={group.name}
      subtitle={t('people', { count: group.memberCount })}
      {...rowProps}
    />
  );
}
