import type { Locator } from '@playwright/test';
import { SAMPLES } from '../../../src/samples';
import type { AppDriver } from './appDriver';

const FEED = SAMPLES[1];
const FAULTY_FEED = FEED.text
  .replace('</link>', '</lnk>')
  .replace('2026-02-27', '2026-02-30')
  .replace('>syntax<', '>sintax<');

/** Goes from Home through every screen, sheet and dialog and back, calling `visit` on each. */
export async function visitEveryScreen(
  app: AppDriver,
  visit: (screenName: string) => Promise<void>,
): Promise<void> {
  const { page } = app;
  async function visitWhenShown(screenName: string, locator: Locator): Promise<void> {
    await locator.first().waitFor();
    await visit(screenName);
  }

  await visitWhenShown('home-empty', page.getByText('No recent files'));
  await app.openFile(FAULTY_FEED, 'feed.xml');
  await visitWhenShown('tree-error', app.getButton('Change to </link>'));
  await app.tapButton('Change to </link>');
  await app.getButton(/^Well-formed/).waitFor();
  await app.validateWithFiles({ 'feed.xsd': FEED.schema });
  await visitWhenShown('validate', app.issues);
  await app.tapButton(/"sintax"/);
  await visitWhenShown('source-issue', page.getByTestId('issue-panel'));
  await app.tapButton('Hide problem');
  await app.moveCursor(11, 34);
  await visitWhenShown('source', app.getButton('Insert <category>'));
  await app.tapButton('All suggestions');
  await visitWhenShown('suggestions', app.getButton('<category>'));
  await app.tapButton('Close');
  await app.showTab('Tree');
  await visitWhenShown('tree', app.getButton(/^<channel>/));
  await app.tapButton('1 attribute of <rss>');
  await visitWhenShown('attributes', app.getButton('Edit'));
  await app.tapButton('Edit');
  await visitWhenShown('edit-node', app.getField('Element name'));
  await app.tapButton('Close');
  await app.tapButton('Menu for <channel>');
  await visitWhenShown('node-menu', app.getButton('Add child'));
  await app.tapButton('Add child');
  await visitWhenShown('add-child', app.getButton('<item>'));
  await app.tapButton('Close');
  await app.chooseNodeAction('<channel>', 'View as table');
  await visitWhenShown('table', page.getByTestId('table-row'));
  await app.tapButton('Back');
  await app.searchFor('text');
  await visitWhenShown('search', page.getByTestId('match'));
  await app.chooseOption('XPath');
  await app.getField('XPath expression').fill('count(//item[)');
  await visitWhenShown('xpath', page.getByTestId('xpath-error'));
  await app.tapButton('Close');
  await app.tapButton('More actions');
  await visitWhenShown('menu', page.getByRole('menuitem'));
  await page.getByRole('menuitem', { name: 'Go to line' }).click();
  await visitWhenShown('go-to-line', app.getField('Line'));
  await app.tapButton('Close');
  await app.tapButton('Back');
  await visitWhenShown('prompt', app.dialog);
  await app.tapButton('Show changes');
  await visitWhenShown('compare', page.getByText('Change 1 of 1'));
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await visitWhenShown('home', app.getButton('Remove feed.xml'));
  await app.tapButton('Settings');
  await visitWhenShown('settings', app.getButton('Clear recent files'));
  await app.tapButton('Back');
}
