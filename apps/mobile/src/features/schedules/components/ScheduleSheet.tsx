import type { Schedule } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { DeleteButton } from '@/shared/components';
import { removeSchedule, saveSchedule } from '../services/schedules';
import { scheduleStrings } from '../strings';
import { wordRule } from '../rules/wording';
import { RuleSheet } from './RuleSheet';

interface ScheduleSheetProps {
  machineId: string;
  /** Left out for a new rule. */
  schedule?: Schedule;
  onClose: () => void;
}

export function ScheduleSheet({ machineId, schedule, onClose }: ScheduleSheetProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const [id] = useState(schedule?.id ?? randomUUID);
  return (
    <RuleSheet
      title={t(schedule ? 'edit' : 'add')}
      rule={schedule}
      onSave={(rule) => saveSchedule({ ...rule, id, machineId }).then(onClose)}
      onClose={onClose}
    >
      {schedule && (
        <DeleteButton
          label={t('remove')}
          question={t('removeTitle')}
          message={wordRule(schedule, locale)}
          onDelete={() => removeSchedule(schedule).then(onClose)}
        />
      )}
    </RuleSheet>
  );
}
