import { defaultAlertRules } from '@rigdeck/contract';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';

/** For choosing among sensors, where the default will do until the owner's limit is known. Never show it. */
export const useAssumedMaxTempC = (): number => useMaxTempC() ?? defaultAlertRules.maxTempC;
