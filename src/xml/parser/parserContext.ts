import type { NodeTable } from '../nodeTable';
import type { XmlDeclaration } from './declaration';
import type { Dtd } from './dtd';
import type { ExpansionBudget } from './entityExpansion';
import type { ReferenceParser } from './references';
import type { Scanner } from './scanner';

/** The state that the parts of the parser share while they read one document. */
export interface ParserContext {
  readonly scanner: Scanner;
  readonly table: NodeTable;
  readonly declaration: XmlDeclaration;
  readonly dtd: Dtd;
  readonly budget: ExpansionBudget;
  readonly references: ReferenceParser;
}
