import { CATALOGUE_SCHEMA, CATALOGUE_TEXT } from './catalogue';
import { CONFIG_SCHEMA, CONFIG_TEXT } from './config';
import { FEED_SCHEMA, FEED_TEXT } from './feed';

export interface Sample {
  /** Also the base of the document's and the schema's file names. Drafts store it. */
  readonly id: string;
  readonly title: string;
  readonly text: string;
  readonly schema: string;
}

export const SAMPLES: readonly Sample[] = [
  { id: 'catalogue', title: 'Catalogue', text: CATALOGUE_TEXT, schema: CATALOGUE_SCHEMA },
  { id: 'feed', title: 'RSS-like feed', text: FEED_TEXT, schema: FEED_SCHEMA },
  { id: 'config', title: 'Config with namespaces', text: CONFIG_TEXT, schema: CONFIG_SCHEMA },
];
