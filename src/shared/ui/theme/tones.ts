import type { ColorToken } from '../../config';

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger';

export interface ToneStyle {
  className: string;
  color: ColorToken;
}

export const SOFT_TONES: Record<Tone, ToneStyle> = {
  neutral: { className: 'bg-surface', color: 'foreground' },
  primary: { className: 'bg-primary-soft', color: 'primary' },
  warning: { className: 'bg-warning-soft', color: 'warning' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
};

export const SOLID_TONES: Record<Tone, ToneStyle> = {
  neutral: { className: 'bg-scrim/70', color: 'on-media' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  warning: { className: 'bg-warning', color: 'background' },
  danger: { className: 'bg-danger', color: 'on-danger' },
};
