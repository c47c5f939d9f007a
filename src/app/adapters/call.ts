import type { CallAdapters } from '@/shared/device';

export const nativeCallAdapters: CallAdapters = {
  openCallAudio: () => require('./native-call-audio').openCallAudio(),
};
