export interface DayPickerProps {
  /** `YYYY-MM-DD` */
  value: string | null;
  onChange: (day: string) => void;
}
