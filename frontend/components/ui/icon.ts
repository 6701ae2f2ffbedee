import type { ComponentType } from 'react';

/** Any lucide icon. */
export type Icon = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  fill?: string;
}>;
