// ─── Form: what both date and time pickers take ──────────────────────────────

export interface MomentPickerProps {
  label: string;
  mode: 'date' | 'time';
  /** "2027-01-31" or "09:30"; null when unset. */
  value: string | null;
  onChange(value: string | null): void;
  invalid?: boolean;
}
