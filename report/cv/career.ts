import type {Day} from '../../logbook/days';
import type {Contract} from '../../logbook/records/contract';
import type {Document} from '../../logbook/records/document';
import type {Profile} from '../../logbook/records/profile';

/** All that a CV is made from. */
export interface Career {
  profile: Profile;
  /** Only those that are to be printed. */
  documents: Document[];
  /** The newest first. */
  contracts: Contract[];
  today: Day;
  isPreview: boolean;
}
