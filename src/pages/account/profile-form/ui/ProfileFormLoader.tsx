import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGetMe } from '@/shared/api';
import { QueryState, Screen, Skeleton } from '@/shared/ui';

import { ProfileForm, type ProfileFormProps } from './ProfileForm';

const skeleton = (
  <View className="gap-8 pt-2">
    <Skeleton shape="circle" width={112} height={112} className="self-center" />
    <Skeleton shape="tile" height={52} />
    <Skeleton shape="tile" height={52} />
  </View>
);

/** Mounts the form once its initial values are known. */
export function ProfileFormLoader(props: ProfileFormProps): ReactNode {
  const userQuery = useGetMe();
  if (userQuery.data) return <ProfileForm {...props} user={userQuery.data} />;

  return (
    <Screen isScrollable header={props.header}>
      {props.introduction}
      <QueryState query={userQuery} skeleton={skeleton}>
        {() => null}
      </QueryState>
      {props.secondaryAction}
    </Screen>
  );
}
