/** The picker is open while it is mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  title: string;
  initialTime: string;
  onSelect: (time: string) => void;
  onClose: () => void;
}
