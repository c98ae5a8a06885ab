import type { AlertKind } from '@rigdeck/contract';
import type { IconName } from '@/shared/components';

export const alertIcons: Record<AlertKind, IconName> = {
  overTemp: 'thermometer-outline',
  lowHashrate: 'trending-down-outline',
  offline: 'cloud-offline-outline',
  hardwareFault: 'construct-outline',
  scheduleMissed: 'calendar-outline',
  unexpectedMode: 'power-outline',
  poolTrouble: 'layers-outline',
  rebooting: 'refresh-outline',
  poolChanged: 'swap-horizontal-outline',
};
