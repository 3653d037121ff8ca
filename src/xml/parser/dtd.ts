export interface Entity {
  readonly name: string;
  readonly kind: 'internal' | 'external' | 'unparsed';
  /** Empty unless the entity is internal. */
  readonly replacementText: string;
  readonly isDeclaredInParameterEntity: boolean;
}

export interface AttributeDefault {
  readonly name: string;
  /** The literal, undecoded. */
  readonly value: string;
  /** What the attribute would add to a tag if it were written out with its entities expanded. */
  readonly expandedLength: number;
}

/** What the ATTLIST declarations say about one element type. */
export interface AttributeList {
  /** The AttributeFlag bits that each attribute's type implies. */
  readonly typeFlags: Map<string, number>;
  readonly defaults: AttributeDefault[];
}

/** The declarations of the internal subset that a non-validating processor must apply. */
export class Dtd {
  readonly generalEntities = new Map<string, Entity>();
  readonly parameterEntities = new Map<string, Entity>();
  readonly attributeLists = new Map<string, AttributeList>();
  /**
   * True with an external subset or a parameter entity reference. An undeclared entity is then
   * not a well-formedness error (XML 1.0 section 4.1, "Entity Declared").
   */
  mayHaveUnreadDeclarations = false;
}
