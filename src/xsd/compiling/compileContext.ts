import type { Group } from '../automaton/particle';
import type {
  AttributeDeclaration,
  AttributeSet,
  ContentLeaf,
  ElementDeclaration,
  IdentityConstraint,
  TypeDefinition,
} from '../components';
import type { SimpleType } from '../datatypes/simpleType';
import type { SchemaNode } from '../loading/schemaNode';
import type { ExpandedName } from '../names';
import type { SymbolSpace } from './definitionIndex';

/**
 * What the modules that compile components ask of each other. Each `get` method compiles a node
 * once, and answers a circular definition with a fault and a permissive component.
 */
export interface CompileContext {
  getType(node: SchemaNode): TypeDefinition;
  getSimpleType(node: SchemaNode): SimpleType;
  getElement(node: SchemaNode): ElementDeclaration;
  getElementType(node: SchemaNode): TypeDefinition;
  getAttribute(node: SchemaNode): AttributeDeclaration;
  getAttributeGroup(node: SchemaNode): AttributeSet;
  getGroup(node: SchemaNode): Group<ContentLeaf>;
  getIdentityConstraint(node: SchemaNode): IdentityConstraint | null;
  /** Finds the definition that an attribute of `referrer` names, or reports that there is none. */
  findDefinition(
    space: SymbolSpace,
    name: ExpandedName,
    referrer: SchemaNode,
    attributeName: string,
  ): SchemaNode | null;
  /** Runs `task` after the definitions in progress are complete. */
  deferTask(task: () => void): void;
  /** Runs `check` when all components are complete, unless some are missing. */
  deferCheck(check: () => void): void;
}
