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
import {GoalForm} from '../views/goal-form/GoalForm';
import {ImportContracts} from '../views/import-contracts/ImportContracts';
import {ImportDocuments} from '../views/import-documents/ImportDocuments';
import {ImportItemForm} from '../views/import-item-form/ImportItemForm';
import {JoiningCheck} from '../views/joining-check/JoiningCheck';
import {NextLicence} from '../views/next-licence/NextLicence';
import {Onboarding} from '../views/onboarding/Onboarding';
import {Picker} from '../views/picker/Picker';
import {Privacy} from '../views/privacy/Privacy';
import {Pro} from '../views/pro/Pro';
import {Profile} from '../views/profile/Profile';
import {Recovery} from '../views/recovery/Recovery';
import {Report} from '../views/report/Report';
import {ReportPreview} from '../views/report-preview/ReportPreview';
import {Restore} from '../views/restore/Restore';
import {RestoreResult} from '../views/restore-result/RestoreResult';
import {Scan} from '../views/scan/Scan';
import {ScanReview} from '../views/scan/ScanReview';
import {SeaTime} from '../views/sea-time/SeaTime';
import {SendDocuments} from '../views/send-documents/SendDocuments';
import {Settings} from '../views/settings/Settings';

export const screens: {[Name in ScreenName]: FC<ScreenParams[Name]>} = {
  AttachmentViewer,
  Breakdown,
  ContractForm,
  DefaultReminders,
  DocumentDetail,
  DocumentForm,
  Documents,
  Earnings,
  GoalForm,
  ImportContracts,
  ImportDocuments,
  ImportItemForm,
  JoiningCheck,
  // All that it shows is the cover that every screen's gate has.
  Lock: () => null,
  NextLicence,
  Onboarding,
  Picker,
  Privacy,
  Pro,
  Profile,
  Recovery,
  Report,
  ReportPreview,
  Restore,
  RestoreResult,
  Scan,
  ScanReview,
  SeaTime,
  SendDocuments,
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
