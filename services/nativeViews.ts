import type {ComponentType, Ref} from 'react';
import type {Day} from '../logbook/days';

/** Mounted below its field while open: a wheel on iOS, a dialog on Android. */
export interface DatePickerProps {
  /** Where the picker starts. Confirming it unmoved picks this day. */
  day: Day;
  label: string;
  doneLabel: string;
  localeTag: string;
  onPick(day: Day): void;
  onClose(): void;
}

export interface CameraHandle {
  /** Resolves with the bare path of a temporary JPEG. */
  capture(): Promise<string>;
}

/** Fills its parent. Mounted only once the camera has been granted. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  active: boolean;
  onError(): void;
}

/** Fills its parent. */
export interface PdfViewProps {
  path: string;
  onError(): void;
}

/** Handed in apart from the services, so that the store never sees React. */
export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  Camera: ComponentType<CameraProps>;
  PdfView: ComponentType<PdfViewProps>;
}
