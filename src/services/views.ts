import type {LocalFile} from './files';

/** A zoomable, vertically scrolling PDF that fills its parent. */
export interface PdfViewProps {
  file: LocalFile;
  accessibilityLabel: string;
  onLoad?(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange?(pageNumber: number, pageCount: number): void;
  onError(): void;
}

/** A modal that is open while mounted. Dates are `YYYY-MM-DD`, never instants. */
export interface DatePickerProps {
  title: string;
  /** The date that is selected when the picker opens. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(date: string): void;
  onCancel(): void;
}
