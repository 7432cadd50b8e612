import {aDocument, anAttachment} from '../builders';
import {control, launch, tap} from '../launch';

it('shows a way back from a screen that throws', async () => {
  const visa = aDocument({title: 'Visa'});
  const {files} = await launch({
    documents: [visa],
    attachments: [anAttachment({documentId: visa.id})],
  });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  files.uriOf = () => {
    throw new Error('Broken');
  };
  await tap('Visa');

  await tap('Go back');

  expect(control('button', 'Scan')).toBeVisible();
});
