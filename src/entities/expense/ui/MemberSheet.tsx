import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, OptionSheet, type SheetOption } from '@/shared/ui';

import type { Member } from '../model/member-lookup';

const MAX_MEMBER_COUNT_WITHOUT_SEARCH = 10;

interface MemberSheetProps extends Omit<
  ComponentProps<typeof OptionSheet>,
  'options' | 'searchLabel'
> {
  members: Member[];
  /** Listed before the members. */
  extraOptions?: SheetOption[];
}

/** Picks one user id. */
export function MemberSheet({
  members,
  extraOptions = [],
  ...sheetProps
}: MemberSheetProps): ReactNode {
  const { t } = useTranslation('expense');
  const options = members.map(({ userId, name, avatar }) => ({
    value: userId,
    label: name,
    leading: <Avatar {...avatar} />,
  }));

  return (
    <OptionSheet
      {...sheetProps}
      options={[...extraOptions, ...options]}
      searchLabel={
        members.length > MAX_MEMBER_COUNT_WITHOUT_SEARCH ? t('member.search') : undefined
      }
    />
  );
}
