import { createSingleParticle } from '../automaton/particle';
import { ANY_ELEMENTS, type Schema, type TypeDefinition } from '../components';
import { UNKNOWN_SIMPLE_TYPE } from '../datatypes/builtInTypes';
import type { DocumentSet } from '../loading/loadDocuments';
import type { SchemaNode } from '../loading/schemaNode';
import { UNKNOWN_TYPE } from '../typeHierarchy';
import { compileAttribute, compileAttributeSet, createUnknownAttribute } from './attributes';
import { readDeclaredName } from './commonProperties';
import type { CompileContext } from './compileContext';
import { compileComplexType } from './complexTypes';
import { findParticleRestrictionFault } from './constraints/particleRestriction';
import { findAttributeRestrictionFault } from './constraints/typeRestriction';
import { DefinitionIndex } from './definitionIndex';
import { collectPrefixes, sortRootCandidates } from './editingDefaults';
import {
  compileElement,
  compileElementType,
  createUnknownElement,
  joinSubstitutionGroups,
} from './elements';
import { compileIdentityConstraint } from './identityConstraints';
import { compileGroup } from './particles';
import { ReferenceResolver } from './referenceResolver';
import { compileSimpleType } from './simpleTypes';

/** Keeps chains of definitions within the call stack of a worker. */
const MAX_DEFINITION_DEPTH = 200;

export class SchemaCompiler implements CompileContext {
  readonly references: ReferenceResolver;
  readonly getSimpleType = this.memoizeCompiler(compileSimpleType, () => UNKNOWN_SIMPLE_TYPE);
  readonly getElementType = this.memoizeCompiler(compileElementType, () => UNKNOWN_TYPE);
  readonly getAttributeGroup = this.memoizeCompiler(compileAttributeSet, () => UNKNOWN_TYPE);
  readonly getGroup = this.memoizeCompiler(compileGroup, () => ANY_ELEMENTS);
  readonly getIdentityConstraint = this.memoizeCompiler(compileIdentityConstraint, () => null);
  readonly getElement = this.memoizeCompiler(compileElement, node =>
    createUnknownElement(node, readDeclaredName(node)),
  );
  readonly getAttribute = this.memoizeCompiler(compileAttribute, node =>
    createUnknownAttribute(node, readDeclaredName(node)),
  );
  readonly findDefinition: CompileContext['findDefinition'] = (...query) =>
    this.references.findDefinition(...query);

  private readonly getComplexType = this.memoizeCompiler(compileComplexType, () => UNKNOWN_TYPE);
  private readonly index: DefinitionIndex;
  private readonly tasks: (() => void)[] = [];
  private readonly checks: (() => void)[] = [];
  private depth = 0;
  private hasAbandonedDefinition = false;

  constructor(private readonly documents: DocumentSet) {
    this.index = new DefinitionIndex(documents.roots, documents.incompleteNamespaces);
    this.references = new ReferenceResolver(documents, this.index);
  }

  compileSchema(): Schema {
    const { definitions } = this.index;
    const types = definitions.type.mapValues(node => this.getType(node));
    const elements = definitions.element.mapValues(this.getElement);
    const attributes = definitions.attribute.mapValues(this.getAttribute);
    definitions.group.listValues().forEach(this.getGroup);
    definitions['attribute group'].mapValues(this.getAttributeGroup);
    definitions.notation.listValues().forEach(checkNotation);
    for (const [node, original] of this.index.originalsByRestriction) {
      this.compileRestrictingRedefinition(node, original);
    }
    // The loop also reaches the tasks that tasks add.
    for (const runTask of this.tasks) runTask();
    for (const element of elements.listValues()) joinSubstitutionGroups(element);
    // Checks on the permissive stand-ins of missing definitions would only give follow-on faults.
    if (!this.hasAbandonedDefinition && this.references.undefinedReferenceCount === 0) {
      for (const runCheck of this.checks) runCheck();
    }
    const { documents, references } = this;
    const rootNodes = sortRootCandidates(
      definitions.element.listValues(),
      documents,
      references.referencedDefinitions,
    );
    return {
      types,
      elements,
      attributes,
      targetNamespaces: references.loadedNamespaces,
      incompleteNamespaces: documents.incompleteNamespaces,
      rootCandidates: rootNodes.map(this.getElement).filter(element => !element.isAbstract),
      prefixes: collectPrefixes(documents),
    };
  }

  getType(node: SchemaNode): TypeDefinition {
    return node.name === 'simpleType' ? this.getSimpleType(node) : this.getComplexType(node);
  }

  deferTask(task: () => void): void {
    this.tasks.push(task);
  }

  deferCheck(check: () => void): void {
    this.checks.push(check);
  }

  private compileRestrictingRedefinition(node: SchemaNode, original: SchemaNode): void {
    const reportFault = (reason: string | null): void => {
      if (reason === null) return;
      const message = `The redefinition of ${node.attributes.name} does not restrict the original: ${reason}.`;
      node.reportFault('schema-invalid-redefinition', message, 'name');
    };
    if (node.name === 'group') {
      const [particle, base] = [node, original].map(each =>
        createSingleParticle(this.getGroup(each)),
      );
      this.deferCheck(() => reportFault(findParticleRestrictionFault(particle, base)));
    } else {
      const [attributes, base] = [node, original].map(this.getAttributeGroup);
      this.deferCheck(() => reportFault(findAttributeRestrictionFault(attributes, base)));
    }
  }

  private memoizeCompiler<Component>(
    compile: (context: CompileContext, node: SchemaNode) => Component,
    createFallback: (node: SchemaNode) => NoInfer<Component>,
  ): (node: SchemaNode) => Component {
    const components = new Map<SchemaNode, Component>();
    const activeNodes: SchemaNode[] = [];
    return node => {
      const existing = components.get(node);
      if (existing !== undefined) return existing;
      if (activeNodes.includes(node) || this.depth >= MAX_DEFINITION_DEPTH) {
        this.abandonDefinition(node, activeNodes.includes(node));
        return createFallback(node);
      }
      activeNodes.push(node);
      this.depth++;
      const component = compile(this, node);
      this.depth--;
      activeNodes.pop();
      components.set(node, component);
      return component;
    };
  }

  private abandonDefinition(node: SchemaNode, isCircular: boolean): void {
    this.hasAbandonedDefinition = true;
    if (isCircular) {
      const message = `The definition of ${node.attributes.name ?? node.tag} depends on itself.`;
      node.reportFault('schema-circular-definition', message, 'name');
    } else {
      const message = `Definitions may depend on each other at most ${MAX_DEFINITION_DEPTH} levels deep.`;
      node.reportFault('schema-limit', message, 'name');
    }
  }
}

function checkNotation(node: SchemaNode): void {
  if (node.hasAttribute('public') || node.hasAttribute('system')) return;
  node.reportFault('schema-syntax', `${node.tag} needs the attribute public or system.`);
}
