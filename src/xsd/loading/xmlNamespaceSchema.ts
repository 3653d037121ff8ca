import { XML_NAMESPACE } from '../../xml/names';
import { parseXml } from '../../xml/parser/parseXml';
import { XSD_NAMESPACE } from '../names';
import type { SchemaSource } from './schemaSource';

const SCHEMA_TEXT = `<schema xmlns="${XSD_NAMESPACE}" targetNamespace="${XML_NAMESPACE}">
  <attribute name="lang">
    <simpleType>
      <union memberTypes="language">
        <simpleType><restriction base="string"><enumeration value=""/></restriction></simpleType>
      </union>
    </simpleType>
  </attribute>
  <attribute name="space">
    <simpleType>
      <restriction base="NCName">
        <enumeration value="default"/>
        <enumeration value="preserve"/>
      </restriction>
    </simpleType>
  </attribute>
  <attribute name="base" type="anyURI"/>
  <attribute name="id" type="ID"/>
  <attributeGroup name="specialAttrs">
    <attribute ref="xml:base"/>
    <attribute ref="xml:lang"/>
    <attribute ref="xml:space"/>
    <attribute ref="xml:id"/>
  </attributeGroup>
</schema>`;

/** Declares the xml: attributes, for schema sets that bring no file of their own for them. */
export const XML_NAMESPACE_SOURCE: SchemaSource = {
  location: 'built-in:xml.xsd',
  fileName: 'xml.xsd',
  parseResult: parseXml(SCHEMA_TEXT),
};
