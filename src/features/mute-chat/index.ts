export { createMuteAction } from './model/mute-action';
