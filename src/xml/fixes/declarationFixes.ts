import { addAttribute } from '../edits/attributeEdits';
import { declareEncoding, getSaveFormat } from '../encoding/fileFormat';
import { formatEncoding, isUtf16 } from '../encoding/labels';
import { createFix, type FixProvider } from './fixContext';

const WELL_KNOWN_NAMESPACES = new Map([
  ['android', 'http://schemas.android.com/apk/res/android'],
  ['app', 'http://schemas.android.com/apk/res-auto'],
  ['atom', 'http://www.w3.org/2005/Atom'],
  ['cac', 'urn:oasis:names:specification:ubl:schema:xsd:CommonAggregateComponents-2'],
  ['cbc', 'urn:oasis:names:specification:ubl:schema:xsd:CommonBasicComponents-2'],
  ['content', 'http://purl.org/rss/1.0/modules/content/'],
  ['dc', 'http://purl.org/dc/elements/1.1/'],
  ['dcterms', 'http://purl.org/dc/terms/'],
  ['ds', 'http://www.w3.org/2000/09/xmldsig#'],
  ['itunes', 'http://www.itunes.com/dtds/podcast-1.0.dtd'],
  ['media', 'http://search.yahoo.com/mrss/'],
  ['rdf', 'http://www.w3.org/1999/02/22-rdf-syntax-ns#'],
  ['saml', 'urn:oasis:names:tc:SAML:2.0:assertion'],
  ['soap', 'http://schemas.xmlsoap.org/soap/envelope/'],
  ['soapenv', 'http://schemas.xmlsoap.org/soap/envelope/'],
  ['svg', 'http://www.w3.org/2000/svg'],
  ['tools', 'http://schemas.android.com/tools'],
  ['wsdl', 'http://schemas.xmlsoap.org/wsdl/'],
  ['xhtml', 'http://www.w3.org/1999/xhtml'],
  ['xi', 'http://www.w3.org/2001/XInclude'],
  ['xlink', 'http://www.w3.org/1999/xlink'],
  ['xs', 'http://www.w3.org/2001/XMLSchema'],
  ['xsd', 'http://www.w3.org/2001/XMLSchema'],
  ['xsi', 'http://www.w3.org/2001/XMLSchema-instance'],
  ['xsl', 'http://www.w3.org/1999/XSL/Transform'],
]);

export const declareWellKnownPrefix: FixProvider = ({ table, text, start, end }) => {
  const [prefix] = text.slice(start, end).split(':');
  const namespaceUri = WELL_KNOWN_NAMESPACES.get(prefix);
  if (namespaceUri === undefined) return null;
  const change = addAttribute(table, table.rootElement, `xmlns:${prefix}`, namespaceUri);
  return { title: `Declare xmlns:${prefix}`, changes: [change] };
};

export const moveDeclarationToStart: FixProvider = ({ text, start }) => {
  if (text.slice(0, start).trim() === '')
    return createFix('Remove the space before it', 0, start, '');
  const end = text.indexOf('?>', start) + '?>'.length;
  if (end < start) return null;
  if (/^<\?xml\s/.test(text)) return createFix('Remove the second declaration', start, end, '');
  return {
    title: 'Move it to the start',
    changes: [
      { from: 0, to: 0, insert: `${text.slice(start, end)}\n` },
      { from: start, to: end, insert: '' },
    ],
  };
};

export const declareActualEncoding: FixProvider = ({ text, fileFormat }) => {
  const { encoding, hasByteOrderMark } = getSaveFormat(text, fileFormat);
  const label = isUtf16(encoding) && hasByteOrderMark ? 'UTF-16' : formatEncoding(encoding);
  return { title: `Declare ${label}`, changes: [declareEncoding(text, label)] };
};
