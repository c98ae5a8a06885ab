import { ratedPowerSchema, type Machine } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { saveRatedPower } from '../services/rated-power';

export function useRatedPowerForm(
  { model, ratedPowerW }: Machine,
  onDone: () => void,
): Form<{ watts: string }> {
  return useForm({
    schema: ratedPowerSchema,
    initial: { watts: String(ratedPowerW ?? '') },
    toInput: ({ watts }) => {
      const typed = watts.trim();
      // Only digits: "3.000" is three thousand to one reader and three to another.
      return { model, watts: /^\d+$/.test(typed) ? Number(typed) : typed || null };
    },
    onSubmit: (rating) => saveRatedPower(rating).then(onDone),
  });
}
