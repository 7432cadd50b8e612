import type {Day} from '../../logbook/days';
import type {Contract} from '../../logbook/records/contract';
import type {Document} from '../../logbook/records/document';
import type {Profile} from '../../logbook/records/profile';

export interface ScanCopy {
  documentId: string;
  dataUri: string;
}

/** All that a report is made from. */
export interface Career {
  profile: Profile;
  documents: Document[];
  /** The newest first. */
  contracts: Contract[];
  copies: ScanCopy[];
  today: Day;
  isPreview: boolean;
}
