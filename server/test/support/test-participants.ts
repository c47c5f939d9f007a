export function getParticipantPath(event, user) {
  return `/events/${event.id}/participants/${user.id}`;
}

/** Returns the participant row of `user` as `viewer` sees it. */
export async function getTestParticipant(viewer, event, user) {
  const { body } = await viewer.api.get(`/events/${event.id}/participants`).expect(200);
  return body.items.find((item) => item.userId === user.id);
}

export function putRole(caller, event, user, role) {
  return caller.api.put(`${getParticipantPath(event, user)}/role`).send({ role });
}

export function putPayment(caller, event, user, amountPaidMinor) {
  return caller.api.put(`${getParticipantPath(event, user)}/payment`).send({ amountPaidMinor });
}

export function putRefund(caller, event, user, amountMinor, status) {
  return caller.api.put(`${getParticipantPath(event, user)}/refund`).send({ amountMinor, status });
}

export async function listSystemPayloads(user, event) {
  const { body } = await user.api.get(`/chats/${event.chatId}/messages`).expect(200);
  return body.items.filter(({ kind }) => kind === 'system').map(({ payload }) => payload);
}
