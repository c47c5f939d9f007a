import type { ActiveCall, PeerStatus } from '@/features/group-call';
import type { CallMember } from '@/shared/api';

export type MemberStatus = PeerStatus | 'muted' | 'speaking';

export function getMemberStatus(
  member: CallMember,
  activeCall: ActiveCall,
  speakingIds: string[],
): MemberStatus {
  const isOwn = member.id === activeCall.memberId;
  const peerStatus = isOwn ? 'connected' : (activeCall.peerStatuses[member.id] ?? 'connecting');
  if (peerStatus !== 'connected') return peerStatus;
  if (isOwn ? activeCall.isMuted : member.isMuted) return 'muted';
  return speakingIds.includes(member.id) ? 'speaking' : 'connected';
}
