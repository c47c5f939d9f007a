import type { ViewProps } from 'react-native';

import type { ColorToken } from '../../config';

export interface ProgressProps {
  /** From 0 to 1. Other values are clamped, and NaN counts as 0. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
}

export function convertToPercent(progress: number): number {
  return Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
}

export function getProgressAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
