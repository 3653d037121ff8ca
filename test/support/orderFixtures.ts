export function createSchemaText(body: string, targetNamespace?: string) {
  const namespace = targetNamespace
    ? ` targetNamespace="${targetNamespace}" xmlns="${targetNamespace}" elementFormDefault="qualified"`
    : '';
  return `<xs:schema xmlns:xs="http://www.w3.org/2001/XMLSchema"${namespace}>${body}</xs:schema>`;
}

export const XSI_DECLARATION = 'xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"';

export const ORDER_SCHEMA = createSchemaText(`
  <xs:element name="order">
    <xs:complexType>
      <xs:sequence>
        <xs:element name="id" type="xs:string"/>
        <xs:element name="status" type="Status"/>
        <xs:element name="note" type="xs:string" minOccurs="0">
          <xs:annotation><xs:documentation>Anything else.</xs:documentation></xs:annotation>
        </xs:element>
        <xs:element name="quantity" type="xs:int" minOccurs="0" maxOccurs="unbounded"/>
      </xs:sequence>
      <xs:attribute name="currency" type="Currency" use="required"/>
      <xs:attribute name="rush" type="xs:boolean"/>
    </xs:complexType>
  </xs:element>
  <xs:simpleType name="Status">
    <xs:restriction base="xs:token">
      <xs:enumeration value="new"/><xs:enumeration value="paid"/>
    </xs:restriction>
  </xs:simpleType>
  <xs:simpleType name="Currency">
    <xs:restriction base="xs:token">
      <xs:enumeration value="EUR"/><xs:enumeration value="USD"/>
    </xs:restriction>
  </xs:simpleType>`);

export const ORDER = '<order currency="EUR">\n  <id>7</id>\n  <status>new</status>\n</order>';
