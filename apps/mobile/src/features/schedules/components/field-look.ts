import { colors, fonts, radius, sizes, space } from '@/lib/theme';

/** Makes a picker look like a text field. */
export const fieldBox = {
  minHeight: sizes.control,
  paddingLeft: space.edge,
  paddingRight: space.lg,
  borderRadius: radius.pill,
  borderWidth: 1.5,
  borderColor: colors.hairline,
  backgroundColor: colors.field,
} as const;

export const fieldText = { fontFamily: fonts.medium, fontSize: 16, color: colors.ink } as const;

export interface TimeFieldProps {
  /** Read out, not shown. */
  label: string;
  /** HH:mm */
  value: string;
  onChange: (time: string) => void;
}
