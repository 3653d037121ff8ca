export const FEED_TEXT = `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
  <channel>
    <title>Notes on XML</title>
    <link>https://example.org/notes</link>
    <description>Tags, text &amp; everything between</description>
    <!-- A comment is for people. Programs skip it. -->
    <item id="n3">
      <title>Why &lt; and &amp; are escaped</title>
      <published>2026-03-18</published>
      <category>syntax</category>
      <description>Both start markup, so text writes them as references.</description>
    </item>
    <item id="n2">
      <title>CDATA keeps markup as text</title>
      <published>2026-02-27</published>
      <category>syntax</category>
      <description><![CDATA[In here, <b>tags</b> & ampersands are plain text.]]></description>
    </item>
    <?reader start-here?>
    <item id="n1">
      <title>What a schema adds</title>
      <published>2026-01-09</published>
      <category>validation</category>
      <description>Change this date to the 32nd, then <em>validate</em> again.</description>
      <enclosure url="https://example.org/schemas.mp3" length="482113"/>
    </item>
  </channel>
</rss>
`;

export const FEED_SCHEMA = `<xs:schema xmlns:xs="http://www.w3.org/2001/XMLSchema">
  <xs:element name="rss">
    <xs:complexType>
      <xs:sequence>
        <xs:element name="channel" type="Channel"/>
      </xs:sequence>
      <xs:attribute name="version" type="xs:string" use="required" fixed="2.0"/>
    </xs:complexType>
  </xs:element>
  <xs:complexType name="Channel">
    <xs:sequence>
      <xs:element name="title" type="xs:string"/>
      <xs:element name="link" type="xs:anyURI"/>
      <xs:element name="description" type="Prose"/>
      <xs:element name="item" type="Item" minOccurs="0" maxOccurs="unbounded">
        <xs:annotation><xs:documentation>One entry of the feed.</xs:documentation></xs:annotation>
      </xs:element>
    </xs:sequence>
  </xs:complexType>
  <xs:complexType name="Item">
    <xs:sequence>
      <xs:element name="title" type="xs:string"/>
      <xs:element name="published" type="xs:date">
        <xs:annotation><xs:documentation>A date as YYYY-MM-DD.</xs:documentation></xs:annotation>
      </xs:element>
      <xs:element name="category" type="Category" minOccurs="0" maxOccurs="3"/>
      <xs:element name="description" type="Prose" minOccurs="0"/>
      <xs:element name="enclosure" minOccurs="0">
        <xs:annotation><xs:documentation>An attached media file.</xs:documentation></xs:annotation>
        <xs:complexType>
          <xs:attribute name="url" type="xs:anyURI" use="required"/>
          <xs:attribute name="length" type="xs:nonNegativeInteger"/>
        </xs:complexType>
      </xs:element>
    </xs:sequence>
    <xs:attribute name="id" type="xs:ID" use="required"/>
  </xs:complexType>
  <xs:complexType name="Prose" mixed="true">
    <xs:sequence>
      <xs:element name="em" type="xs:string" minOccurs="0" maxOccurs="unbounded"/>
    </xs:sequence>
  </xs:complexType>
  <xs:simpleType name="Category">
    <xs:restriction base="xs:token">
      <xs:enumeration value="syntax"/>
      <xs:enumeration value="namespaces"/>
      <xs:enumeration value="validation"/>
    </xs:restriction>
  </xs:simpleType>
</xs:schema>
`;
