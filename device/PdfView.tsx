import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type {PdfViewProps} from '../services/nativeViews';
import {toFileUri} from './fileUri';

// iOS parses the source as a URL, while Android opens it without decoding.
export const PdfView = ({path, onError}: PdfViewProps): ReactElement => (
  <PdfRendererView
    source={Platform.OS === 'ios' ? toFileUri(path) : `file://${path}`}
    onError={onError}
  />
);
