export { getCallSession, openCall, startCallSync } from './model/call-actions';
export {
  markCallScreenVisible,
  useActiveCall,
  useCallFailure,
  type ActiveCall,
  type CallFailure,
} from './model/call-store';
export type { PeerStatus } from './model/peer';
export { useCallTimer } from './model/use-call-timer';
export { useCurrentCall } from './model/use-current-call';
export { CallBanner } from './ui/CallBanner';
export { CallButton } from './ui/CallButton';
export { ReturnBar } from './ui/ReturnBar';
