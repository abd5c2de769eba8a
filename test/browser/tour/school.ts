import { TEST_LOGIN } from '../../../dev/server/testLogin';
import type { Guide } from './guide';
import type { Stop } from './ownWork';

export async function sharing({ page, tap, see, type, choose }: Guide, stop: Stop) {
  await choose('common.menu', 'common.home');
  await page.getByText('7B', { exact: true }).filter({ visible: true }).click();
  await see('live.analyse');
  await choose('common.menu', 'live.share');
  await tap('account.signIn');
  await tap('accountAccess.titles.signUp');
  await see('accountAccess.sendCode');
  await stop('AccountAccess');
  await page.goBack();
  await type('account.fields.password', TEST_LOGIN.password);
  await type('account.fields.email', TEST_LOGIN.email);
  await stop('SignIn');
  await tap('account.signIn');
  await tap('shareSession.start');
  await see('shareSession.close');
  await stop('ShareSession');
  await tap('shareSession.toExperiment');
  await stop('LiveCollection shared');
  await tap('common.open');
  await tap('shareSession.close');
  await stop('ShareSession closing');
  await tap('common.close');
  await choose('common.menu', 'common.home');
  await tap('home.joinSession');
  await tap('joinSession.join');
  await stop('JoinSession');
  await tap('common.goBack');
}

export async function files({ page, tap, see, choose }: Guide, stop: Stop) {
  await tap('common.optionsFor');
  await stop('Home menu');
  await tap('common.delete', 'menuitem');
  await see('home.deleteTitle', 'heading');
  await stop('Home deleting');
  await tap('common.cancel');
  await choose('common.optionsFor', 'home.exportData');
  await see('dataExport.export');
  await stop('DataExport');
  await tap('dataExport.formats.kymo', 'radio');
  await tap('dataExport.toCloud');
  await tap('cloud.save');
  await see(/^7B/);
  await stop('CloudFiles');
  await choose('common.menu', 'common.home');
  const chooser = page.waitForEvent('filechooser');
  await choose('common.menu', 'home.openFile');
  const buffer = Buffer.from('t (s),T (°C),#\n0,-1.5,a\n1,2.25,b\n2,4,c\n0.5,3,d\n1.5,5,e\n');
  await (await chooser).setFiles({ name: '8C.csv', mimeType: 'text/csv', buffer });
  await see('import.confirm');
  await stop('Import');
  await tap('common.goBack');
}

export async function lab({ page, tap, see, choose }: Guide, stop: Stop) {
  await tap('home.openActivity');
  await see(/^Squeezing air.*trapped gas/);
  await stop('Library');
  await tap(/^Squeezing air.*trapped gas/);
  await see('common.next');
  await stop('Player');
  await choose('common.menu', 'live.sensors');
  await tap('measurementNames.gas-pressure…');
  await see('calibration.open');
  await stop('SensorConnect needs');
  await tap('common.goBack');
  await tap('common.next');
  await stop('Player questions');
  await tap('common.next');
  await tap('keep.button');
  await page.getByRole('dialog').getByRole('textbox').fill('20');
  await stop('Player point');
  await tap('common.save');
  await stop('Player keeping');
  await tap('live.stop');
}

export async function authoring({ tap, see, choose }: Guide, stop: Stop) {
  await choose('common.menu', 'home.makeActivity');
  await see('author.steps.pages', 'tab');
  await stop('ActivityEditor');
  await tap('common.goBack');
  await choose('common.menu', 'live.pageBuilder');
  await see('builder.addTile');
  await stop('PageBuilder');
  await tap('builder.addPage');
  await tap('builder.layout');
  await stop('PageBuilder layouts');
  await tap('common.close');
  for (const kind of ['text', 'assessment']) {
    await choose('builder.addTile', `tileKinds.${kind}`);
    await stop(`PageBuilder ${kind}`);
    await tap('common.cancel');
  }
  await tap('common.goBack');
  await stop('PageBuilder leaving');
  await tap('common.discard');
}

export async function typing({ tap, see, choose }: Guide, stop: Stop) {
  await choose('common.menu', 'common.home');
  await tap('home.newExperiment');
  await tap('sensorConnect.typeTable');
  await see('setup.addColumn');
  await stop('DisplaySetup columns');
  await tap('common.next');
  await see('typedTable.cell', 'textbox');
  await stop('LiveCollection typing');
}

export async function upkeep({ page, tap, see, choose }: Guide, stop: Stop) {
  await choose('common.menu', 'common.settings');
  await see('licences.title');
  await stop('Settings');
  for (const opener of ['preferences.language…', 'account.storage', 'account.delete', 'serverChoice.change']) {
    await tap(opener);
    await stop(`Settings ${opener}`);
    await page.keyboard.press('Escape');
  }
  await tap('licences.title');
  await see(/^axios/);
  await stop('Licences');
  await tap(/^axios/);
  await stop('Licences text');
  await tap('common.close');
  await choose('common.menu', 'common.home');
  await tap('home.help');
  await see('help.topics.firstRun');
  await stop('Help');
  await tap('help.topics.firstRun');
  await stop('Help topic');
}
