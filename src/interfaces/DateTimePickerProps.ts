/** The picker opens on mount. Its owner unmounts it after either callback. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
