import {messages as contracts} from '../../../components/contracts/messages';
import {messages as form} from '../../../components/forms/messages';
import {common} from '../../../components/messages';
import {messages as contractForm} from '../../../views/contract-form/messages';
import {messages as importing} from '../../../views/import-contracts/messages';
import {messages as nextLicence} from '../../../views/next-licence/messages';
import {messages as seaTime} from '../../../views/sea-time/messages';

const PASTED_ROWS = `Vessel\tType\tFlag\tRank\tFrom\tTo\tWage
Baltic Trader\tBulk carrier\tMalta\tOS\t03.04.2009\t05.10.2009\t1100
Baltic Pearl\tBulk carrier\tAtlantis\tOS\t01.02.2010\t09.08.2010\t1200
Baltic Dawn\tBulk carrier\tCyprus\tAB\tspring 2011\t\t1500`;

export const seaTimeTab = async ({
  t,
  tap,
  tapLabel,
  tab,
  back,
  type,
  phone,
  visit,
}) => {
  await tab(seaTime.title);
  await visit('sea-time');
  await phone.getByRole('button', {name: t(contracts.nextLicence)}).click();
  await visit('next-licence');
  await tap(nextLicence.change);
  await visit('goal-form');
  await tap(common.cancel);
  await back();
  await tap(seaTime.breakdown);
  await visit('breakdown');
  await back();
  await tap(seaTime.earningsForTax);
  await visit('earnings');
  await back();
  await tapLabel('Sørvåg Star');
  await type(t(contractForm.imo), '9074728');
  await tap(contractForm.moreDetails);
  await visit('contract-form');
  await tap(contractForm.currency);
  await visit('picker');
  await back();
  await tap(common.cancel);
  await tap(form.discard);
};

export const importingContracts = async ({t, tap, type, phone, visit}) => {
  await tap(common.import);
  await visit('import-contracts-empty');
  await type(t(importing.pasted), PASTED_ROWS);
  await tap(importing.readPasted);
  const dayFirst = phone.getByRole('radio').first();
  await dayFirst.waitFor();
  await visit('import-contracts-question');
  await dayFirst.click();
  await visit('import-contracts');
  await tap(common.cancel);
};
