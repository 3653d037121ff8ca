import { writeSchema, XSI } from './harness';

export const ORDER_SCHEMA = writeSchema(
  `
  <xs:element name="order">
    <xs:annotation><xs:documentation>One purchase.</xs:documentation></xs:annotation>
    <xs:complexType>
      <xs:sequence>
        <xs:element name="id" type="xs:positiveInteger"/>
        <xs:element name="status" type="po:Status"/>
        <xs:element name="shipped" type="xs:date" minOccurs="0" nillable="true"/>
        <xs:choice>
          <xs:element name="email" type="xs:string"/>
          <xs:element name="phone" type="xs:string"/>
        </xs:choice>
        <xs:element ref="po:item" maxOccurs="unbounded"/>
        <xs:element name="comment" type="xs:string" minOccurs="0"/>
      </xs:sequence>
      <xs:attribute name="urgent" type="xs:boolean"/>
      <xs:attribute name="version" type="xs:decimal" use="required" fixed="1.0"/>
    </xs:complexType>
  </xs:element>
  <xs:element name="item">
    <xs:complexType>
      <xs:sequence><xs:element name="quantity" type="xs:int" default="1"/></xs:sequence>
      <xs:attribute name="code" type="xs:string" use="required"/>
    </xs:complexType>
  </xs:element>
  <xs:simpleType name="Status">
    <xs:annotation><xs:documentation>How far the order has got.</xs:documentation></xs:annotation>
    <xs:restriction base="xs:string">
      <xs:enumeration value="new"/>
      <xs:enumeration value="paid">
        <xs:annotation><xs:documentation>The money has arrived.</xs:documentation></xs:annotation>
      </xs:enumeration>
    </xs:restriction>
  </xs:simpleType>
`,
  'targetNamespace="urn:po" xmlns:po="urn:po" elementFormDefault="qualified"',
);

export const ORDER_DOCUMENT = `<order xmlns="urn:po" version="1.0">
  <id>7</id>
  <status>paid</status>
  <shipped>2024-02-29</shipped>
  <email>orders@example.com</email>
  <item code="A1">
    <quantity>2</quantity>
  </item>
  <comment>Fragile</comment>
</order>`;

export const DRAWING_SCHEMA = writeSchema(`
  <xs:element name="drawing">
    <xs:complexType>
      <xs:sequence>
        <xs:group ref="header" minOccurs="0"/>
        <xs:element ref="shape" maxOccurs="5"/>
        <xs:element name="background" type="Shape" minOccurs="0"/>
        <xs:any namespace="##other" processContents="lax" minOccurs="0"/>
      </xs:sequence>
    </xs:complexType>
    <xs:key name="shapeName">
      <xs:selector xpath="circle | .//dot"/>
      <xs:field xpath="@name"/>
    </xs:key>
    <xs:keyref name="shapeAbove" refer="shapeName">
      <xs:selector xpath="*"/>
      <xs:field xpath="@above"/>
    </xs:keyref>
  </xs:element>
  <xs:group name="header">
    <xs:choice>
      <xs:element name="title" type="Label"/>
      <xs:element name="size">
        <xs:complexType>
          <xs:all>
            <xs:element name="width" type="Length"/>
            <xs:element name="height" type="Length" minOccurs="0"/>
          </xs:all>
        </xs:complexType>
      </xs:element>
    </xs:choice>
  </xs:group>
  <xs:element name="shape" type="Shape" abstract="true"/>
  <xs:element name="circle" type="Circle" substitutionGroup="shape"/>
  <xs:element name="dot" type="Dot" substitutionGroup="circle"/>
  <xs:complexType name="Shape" abstract="true">
    <xs:attributeGroup ref="naming"/>
  </xs:complexType>
  <xs:complexType name="Circle">
    <xs:complexContent>
      <xs:extension base="Shape">
        <xs:sequence>
          <xs:element name="center" type="Lengths"/>
          <xs:element name="radius" type="Length" minOccurs="0"/>
        </xs:sequence>
      </xs:extension>
    </xs:complexContent>
  </xs:complexType>
  <xs:complexType name="Dot">
    <xs:complexContent>
      <xs:restriction base="Circle">
        <xs:sequence><xs:element name="center" type="Lengths"/></xs:sequence>
      </xs:restriction>
    </xs:complexContent>
  </xs:complexType>
  <xs:complexType name="Label">
    <xs:simpleContent>
      <xs:extension base="xs:token"><xs:attribute name="changed" type="xs:dateTime"/></xs:extension>
    </xs:simpleContent>
  </xs:complexType>
  <xs:attributeGroup name="naming">
    <xs:attribute name="name" type="xs:NCName"/>
    <xs:attribute name="above" type="xs:NCName"/>
  </xs:attributeGroup>
  <xs:simpleType name="Lengths"><xs:list itemType="Length"/></xs:simpleType>
  <xs:simpleType name="Length">
    <xs:union memberTypes="Percentage">
      <xs:simpleType>
        <xs:restriction base="xs:decimal">
          <xs:minInclusive value="0"/>
          <xs:totalDigits value="5"/>
        </xs:restriction>
      </xs:simpleType>
    </xs:union>
  </xs:simpleType>
  <xs:simpleType name="Percentage">
    <xs:restriction base="xs:token"><xs:pattern value="[0-9]{1,3}%"/></xs:restriction>
  </xs:simpleType>
`);

export const DRAWING_DOCUMENT = `<drawing ${XSI}>
  <size><height>50%</height><width>120.5</width></size>
  <circle name="sun"><center>10 20%</center><radius>4</radius></circle>
  <dot name="star" above="sun"><center>1 2</center></dot>
  <background xsi:type="Dot"><center>0 0</center></background>
</drawing>`;
