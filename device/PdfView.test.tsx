import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import {PdfView} from './PdfView';

jest.mock('react-native-pdf-renderer', () => jest.fn(() => null));

const show = () => {
  render(<PdfView path="/cache/Jan Żak.pdf" onError={jest.fn()} />);
  return PdfRendererView.mock.lastCall[0];
};

it.each([
  ['ios', 'file:///cache/Jan%20%C5%BBak.pdf'],
  ['android', 'file:///cache/Jan Żak.pdf'],
])('gives %s the address as it reads it', (platform, source) => {
  Platform.OS = platform;

  expect(show().source).toBe(source);
});
