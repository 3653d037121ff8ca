export const CATALOGUE_TEXT = `<?xml version="1.0" encoding="UTF-8"?>
<catalogue>
  <price item="Notebook" currency="EUR">4.50</price>
  <price item="Fountain pen" currency="GBP">18.00</price>
  <price item="Desk lamp" currency="USD">32.99</price>
</catalogue>
`;

export const CATALOGUE_SCHEMA = `<xs:schema xmlns:xs="http://www.w3.org/2001/XMLSchema">
  <xs:element name="catalogue">
    <xs:annotation><xs:documentation>A list of prices.</xs:documentation></xs:annotation>
    <xs:complexType>
      <xs:sequence>
        <xs:element name="price" type="Price" maxOccurs="unbounded">
          <xs:annotation><xs:documentation>What one item costs.</xs:documentation></xs:annotation>
        </xs:element>
      </xs:sequence>
    </xs:complexType>
  </xs:element>
  <xs:complexType name="Price">
    <xs:simpleContent>
      <xs:extension base="Amount">
        <xs:attribute name="item" type="xs:string" use="required"/>
        <xs:attribute name="currency" type="Currency" use="required"/>
      </xs:extension>
    </xs:simpleContent>
  </xs:complexType>
  <xs:simpleType name="Amount">
    <xs:restriction base="xs:decimal">
      <xs:minInclusive value="0"/>
      <xs:fractionDigits value="2"/>
    </xs:restriction>
  </xs:simpleType>
  <xs:simpleType name="Currency">
    <xs:restriction base="xs:token">
      <xs:enumeration value="EUR"/>
      <xs:enumeration value="GBP"/>
      <xs:enumeration value="USD"/>
    </xs:restriction>
  </xs:simpleType>
</xs:schema>
`;
