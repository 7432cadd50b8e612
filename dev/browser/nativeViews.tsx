import {
  type FC,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import {isDay} from '../../logbook/days';
import type {
  CameraProps,
  DatePickerProps,
  NativeViews,
  PdfViewProps,
} from '../../services/nativeViews';
import {drawCertificate, SAMPLE_CERTIFICATE} from '../samples/certificate';
import {times} from '../samples/times';
import {jpegBase64Of} from './canvas';
import {standIns} from './standIns';

const PDF_PAGE_PIXELS = 1600;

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
  const [certificate] = useState(() => drawCertificate(SAMPLE_CERTIFICATE));
  useImperativeHandle(ref, () => ({
    capture: () => standIns.images.store(jpegBase64Of(certificate)),
  }));
  return active ? (
    <img className="camera" alt="" src={certificate.toDataURL('image/jpeg')} />
  ) : null;
};

const PdfView: FC<PdfViewProps> = ({path, onError}) => {
  const [pages, setPages] = useState<string[]>([]);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const {pageCount, drawPage} = standIns.pdfRenderer;
    pageCount(path)
      .then(count =>
        Promise.all(
          times(count, index => drawPage(path, index, PDF_PAGE_PIXELS)),
        ),
      )
      .then(
        canvases =>
          setPages(canvases.map(canvas => canvas.toDataURL('image/jpeg'))),
        () => fail(),
      );
  }, [path]);
  return (
    <div className="pdf">
      {pages.map((uri, index) => (
        <img key={index} alt="" src={uri} />
      ))}
    </div>
  );
};

export const nativeViews: NativeViews = {Camera, DatePicker, PdfView};
