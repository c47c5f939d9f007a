import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { requestSchemas, type Contact, type Group, type GroupInput } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { useDiscardGuard } from '@/shared/navigation';
import {
  Banner,
  BottomBar,
  Button,
  Header,
  Screen,
  SectionHeader,
  showToast,
  TextField,
} from '@/shared/ui';

import { saveGroup } from '../model/save-group';
import { MemberPicker } from './MemberPicker';

const { CreateGroupBody, createGroupBodyNameMax } = requestSchemas;
const formSchema = CreateGroupBody.extend({
  name: z.string().trim().pipe(CreateGroupBody.shape.name),
  memberIds: z.array(z.string()),
});

interface GroupFormProps {
  /** Undefined for a new group. */
  group?: Group;
  /** Selected at first. The user is not among them. */
  members: Contact[];
}

/** Only the props of the first render are used. */
export function GroupForm(props: GroupFormProps): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const [{ group, members }] = useState(props);
  const [id] = useState(() => group?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { id, name: group?.name ?? '', memberIds: members.map(({ userId }) => userId) },
  });
  const name = useController({ control, name: 'name' });
  const memberIds = useController({ control, name: 'memberIds' });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: GroupInput) => saveGroup(input, group),
  });

  function handleSuccess(): void {
    showToast(t('groups.saved'), { tone: 'success' });
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header variant="close" title={t(group ? 'groups.edit' : 'groups.create')} />}
      footer={
        <BottomBar>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('groups.save')}
            isLoading={isPending}
            onPress={() =>
              void handleSubmit((input) => mutate(input, { onSuccess: handleSuccess }))()
            }
          />
        </BottomBar>
      }
    >
      <View className="gap-5 px-4 py-2">
        <TextField
          label={t('groups.name')}
          placeholder={t('groups.namePlaceholder')}
          value={name.field.value}
          onChangeText={name.field.onChange}
          error={name.fieldState.error && t('groups.nameError', { limit: createGroupBodyNameMax })}
          enterKeyHint="done"
        />
        <SectionHeader title={t('groups.members')} />
      </View>
      <MemberPicker
        initialMembers={members}
        selectedIds={memberIds.field.value}
        onChange={memberIds.field.onChange}
      />
    </Screen>
  );
}
