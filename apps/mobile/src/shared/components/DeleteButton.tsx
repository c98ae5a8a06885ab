import { useState, type ReactElement } from 'react';
import { useOnline } from '@/stores/connectivity';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteButtonProps {
  label: string;
  question: string;
  message: string;
  onDelete: () => Promise<unknown>;
}

/** Asks first. */
export function DeleteButton({
  label,
  question,
  message,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="danger"
        icon="trash-outline"
        label={label}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          danger
          title={question}
          message={message}
          confirmLabel={label}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
