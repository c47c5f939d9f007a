import {
  createGroup,
  getGetGroupQueryKey,
  getListGroupsQueryKey,
  invalidateQueries,
  queryClient,
  updateGroup,
  type Group,
  type GroupInput,
} from '@/shared/api';

/** Updates `initialGroup`, which is the group as the form loaded it, or creates a group. */
export async function saveGroup(input: GroupInput, initialGroup?: Group): Promise<void> {
  // After a lost response, `createGroup` returns the first attempt, which can lack later edits.
  let group = initialGroup ?? (await createGroup(input));
  const { ownerId, members } = group;
  const storedIds = members.map(({ userId }) => userId).filter((userId) => userId !== ownerId);
  const addedMemberIds = input.memberIds.filter((userId) => !storedIds.includes(userId));
  const removedMemberIds = storedIds.filter((userId) => !input.memberIds.includes(userId));

  if (input.name !== group.name || addedMemberIds.length > 0 || removedMemberIds.length > 0) {
    group = await updateGroup(group.id, { name: input.name, addedMemberIds, removedMemberIds });
  }
  queryClient.setQueryData(getGetGroupQueryKey(group.id), group);
  void invalidateQueries(getListGroupsQueryKey());
}
