import {createCloud} from '../../dev/stand-ins/cloud';
import {deleteContract} from '../../store/contracts';
import {selectAttachmentsOf} from '../../store/logbook';
import {backupOf, importFile} from '../backups';
import {aContract, aLogbook, anAttachment} from '../builders';
import {filePaths, imageOf} from '../fakes';
import {openStore} from '../openStore';
import {openDevice, visit} from '../sync/devices';

const contract = aContract();
const page = anAttachment({contractId: contract.id});
const records = {contracts: [contract], attachments: [page]};

const evidenceOn = app =>
  app
    .select(selectAttachmentsOf, {contractId: contract.id})
    .map(({filePath}) => app.files.contents.get(`/app/${filePath}`));

it('comes back from a backup', async () => {
  const app = await openStore();

  await importFile(app, await backupOf(records), 'replace');

  expect(evidenceOn(app)).toEqual([imageOf(page)]);
});

it('reaches the other device', async () => {
  const cloud = createCloud();
  const phone = await openDevice(cloud, 'phone', records);
  const tablet = await openDevice(cloud, 'tablet');

  await visit(phone, tablet);

  expect(evidenceOn(tablet)).toEqual([imageOf(page)]);
});

it('goes with its contract', async () => {
  const app = await openStore({logbook: aLogbook(records)});

  await app.run(deleteContract(contract));

  expect(filePaths(app)).toEqual([]);
});
