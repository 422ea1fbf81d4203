import { formatPercent, formatSigned } from '../../formatting/values';

export function formatTempo(tempoPct: number): string {
  return `${formatSigned(tempoPct, 1)}%`;
}

export function formatFilterPosition(position: number): string {
  if (position === 0) return 'Off';
  return `${position < 0 ? 'Low' : 'High'} pass ${formatPercent(Math.abs(position))}`;
}

export function formatCrossfaderPosition(position: number): string {
  const distance = Math.round(Math.abs(position) * 20) / 20;
  if (distance === 0) return 'Centre';
  return `${formatPercent(distance)} towards ${position < 0 ? 'A' : 'B'}`;
}
