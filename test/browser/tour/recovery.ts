import {common} from '../../../components/messages';

export const recovery = async ({
  tap,
  page,
  choose,
  press,
  relaunching,
  visit,
}) => {
  await choose('Storage fails on', 'reads');
  await relaunching(page.reload());
  await tap(common.retry);
  await visit('recovery');
  await choose('Storage fails on', 'nothing');
  await relaunching(press('Damage a stored record'));
  await visit('recovery-damaged');
};
