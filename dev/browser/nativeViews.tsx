import {type FC, useEffect, useImperativeHandle, useState} from 'react';
import {isDay} from '../../logbook/days';
import type {
  CameraProps,
  DatePickerProps,
  NativeViews,
  PdfViewProps,
} from '../../services/nativeViews';
import {PAGE_MARGIN_POINTS} from '../../services/pdfMaker';
import {drawSampleCertificate} from '../samples/certificate';
import {standIns} from './standIns';

const A4_WIDTH_PIXELS = 794;

const DatePicker: FC<DatePickerProps> = ({
  day,
  label,
  doneLabel,
  onPick,
  onClose,
}) => {
  const [typed, setTyped] = useState(day);
  const confirm = (): void => {
    onPick(typed);
    onClose();
  };
  return (
    <div className="date-picker">
      <input
        type="date"
        aria-label={label}
        value={typed}
        autoFocus
        onChange={event => setTyped(event.target.value)}
      />
      <button disabled={!isDay(typed)} onClick={confirm}>
        {doneLabel}
      </button>
    </div>
  );
};

/** Always pointed at the sample certificate. "Choose a photo" takes any file. */
const Camera: FC<CameraProps> = ({ref, active}) => {
  const [certificate] = useState(drawSampleCertificate);
  useImperativeHandle(ref, () => ({
    capture: async () => (await standIns.images.store(certificate)).path,
  }));
  return active ? (
    <img className="camera" alt="" src={certificate.toDataURL('image/jpeg')} />
  ) : null;
};

const PdfView: FC<PdfViewProps> = ({path}) => {
  const [html, setHtml] = useState('');
  const zoom =
    Number(document.querySelector('main')?.clientWidth) / A4_WIDTH_PIXELS;
  useEffect(() => {
    standIns.files.readText(path).then(setHtml);
  }, [path]);
  const paper = `<style>html{zoom:${zoom};padding:${PAGE_MARGIN_POINTS}pt;background:white;scrollbar-width:none}</style>`;
  return (
    html && (
      <iframe
        className="pdf"
        title="PDF"
        sandbox="allow-same-origin"
        srcDoc={html.replace('</head>', `${paper}</head>`)}
      />
    )
  );
};

export const nativeViews: NativeViews = {Camera, DatePicker, PdfView};
