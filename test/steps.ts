import {choose, openTab, pickDate, tap, type} from './launch';

export const addDocument = async ({category = 'Other', title, expiryDate}) => {
  await tap('Add');
  await choose(category);
  await type('Title', title);
  await pickDate('Expiry date', expiryDate);
  await tap('Save');
};

/** From the open contract form. */
export const saveContract = async ({
  vesselName = 'Baltic Petrel',
  signOn,
  signOff,
  plannedEnd,
}) => {
  await type('Vessel name', vesselName);
  await pickDate('Sign-on date', signOn);
  if (signOff) {
    await pickDate('Sign-off date', signOff);
  }
  if (plannedEnd) {
    await pickDate('Planned end date', plannedEnd);
  }
  await tap('Save');
};

export const openFirstContractForm = async () => {
  await openTab('SeaTime');
  await tap('Log your first contract');
};

export const photographPage = async (fakes, lines) => {
  fakes.textRecogniser.state.lines = lines;
  await tap('Scan');
  await tap('Take photo');
};

export const chooseBackup = async (fakes, bytes) => {
  fakes.filePicker.state.file = bytes;
  await openTab('Settings');
  await tap('Import backup');
  await tap('Choose file');
};

/** From the Documents tab. The folder is bytes by their files' names. */
export const importFolder = async (fakes, folder) => {
  fakes.filePicker.state.folder = folder;
  await tap('Import');
  await tap('Choose files');
};
