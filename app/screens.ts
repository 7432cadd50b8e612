import type {FC} from 'react';
import type {ScreenName, ScreenParams} from '../services/navigator';
import {AttachmentViewer} from '../views/attachment-viewer/AttachmentViewer';
import {Breakdown} from '../views/breakdown/Breakdown';
import {ContractForm} from '../views/contract-form/ContractForm';
import {DefaultReminders} from '../views/default-reminders/DefaultReminders';
import {DocumentDetail} from '../views/document-detail/DocumentDetail';
import {DocumentForm} from '../views/document-form/DocumentForm';
import {Documents} from '../views/documents/Documents';
import {Earnings} from '../views/earnings/Earnings';
import {JoiningCheck} from '../views/joining-check/JoiningCheck';
import {Onboarding} from '../views/onboarding/Onboarding';
import {Picker} from '../views/picker/Picker';
import {Privacy} from '../views/privacy/Privacy';
import {Pro} from '../views/pro/Pro';
import {Profile} from '../views/profile/Profile';
import {Recovery} from '../views/recovery/Recovery';
import {Report} from '../views/report/Report';
import {ReportPreview} from '../views/report-preview/ReportPreview';
import {Restore} from '../views/restore/Restore';
import {Scan} from '../views/scan/Scan';
import {SeaTime} from '../views/sea-time/SeaTime';
import {Settings} from '../views/settings/Settings';

export const screens: {[Name in ScreenName]: FC<ScreenParams[Name]>} = {
  Breakdown,
  ContractForm,
  DefaultReminders,
  DocumentDetail,
  DocumentForm,
  Documents,
  Earnings,
  JoiningCheck,
  // All that it shows is the cover that every screen's gate has.
  Lock: () => null,
  Onboarding,
  AttachmentViewer,
  Picker,
  Privacy,
  Pro,
  Profile,
  Recovery,
  Report,
  ReportPreview,
  Restore,
  Scan,
  SeaTime,
  Settings,
};

/** The screens that have nothing beneath them. */
export const rootScreens: ScreenName[] = [
  'Onboarding',
  'Recovery',
  'Documents',
  'SeaTime',
  'Report',
  'Settings',
];
