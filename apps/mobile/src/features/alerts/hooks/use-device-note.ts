import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { readDeviceNote, type DeviceNotes } from '../services/device-notes';

/** Undefined until it is read, and null if it was never written. */
export function useDeviceNote<Name extends keyof DeviceNotes>(
  name: Name,
): DeviceNotes[Name] | null | undefined {
  return useQuery({ queryKey: queryKeys.deviceNote(name), queryFn: () => readDeviceNote(name) })
    .data;
}
