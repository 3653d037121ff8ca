export const CONFIG_TEXT = `<?xml version="1.0" encoding="UTF-8"?>
<app:config xmlns:app="urn:example:config"
            xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
            environment="staging">
  <!-- The prefix "app" stands for the namespace declared above. -->
  <app:title xml:lang="en">Order service</app:title>
  <app:servers>
    <app:server name="primary" host="one.example.org" port="8443"/>
    <app:server name="standby" host="two.example.org" port="8443"/>
  </app:servers>
  <!-- A default namespace says the same without a prefix. -->
  <routes xmlns="urn:example:config">
    <route path="/orders" server="primary">
      <timeout>PT30S</timeout>
    </route>
    <route path="/reports" server="standby">
      <timeout xsi:nil="true"/>
    </route>
  </routes>
  <app:logging level="info" console="true"/>
</app:config>
`;

export const CONFIG_SCHEMA = `<xs:schema xmlns:xs="http://www.w3.org/2001/XMLSchema"
           xmlns:app="urn:example:config" targetNamespace="urn:example:config"
           elementFormDefault="qualified">
  <xs:import namespace="http://www.w3.org/XML/1998/namespace"/>
  <xs:element name="config">
    <xs:complexType>
      <xs:sequence>
        <xs:element name="title" type="app:Title"/>
        <xs:element name="servers">
          <xs:complexType>
            <xs:sequence>
              <xs:element name="server" type="app:Server" maxOccurs="unbounded"/>
            </xs:sequence>
          </xs:complexType>
        </xs:element>
        <xs:element name="routes">
          <xs:complexType>
            <xs:sequence>
              <xs:element name="route" type="app:Route" minOccurs="0" maxOccurs="unbounded"/>
            </xs:sequence>
          </xs:complexType>
        </xs:element>
        <xs:element name="logging" type="app:Logging" minOccurs="0"/>
      </xs:sequence>
      <xs:attribute name="environment" use="required">
        <xs:simpleType>
          <xs:restriction base="xs:token">
            <xs:enumeration value="development"/>
            <xs:enumeration value="staging"/>
            <xs:enumeration value="production"/>
          </xs:restriction>
        </xs:simpleType>
      </xs:attribute>
    </xs:complexType>
    <xs:key name="serverName">
      <xs:selector xpath="app:servers/app:server"/>
      <xs:field xpath="@name"/>
    </xs:key>
    <xs:keyref name="routeServer" refer="app:serverName">
      <xs:selector xpath="app:routes/app:route"/>
      <xs:field xpath="@server"/>
    </xs:keyref>
  </xs:element>
  <xs:complexType name="Title">
    <xs:simpleContent>
      <xs:extension base="xs:string">
        <xs:attribute ref="xml:lang"/>
      </xs:extension>
    </xs:simpleContent>
  </xs:complexType>
  <xs:complexType name="Server">
    <xs:attribute name="name" type="xs:token" use="required"/>
    <xs:attribute name="host" type="xs:token" use="required"/>
    <xs:attribute name="port" type="xs:unsignedShort" default="443"/>
  </xs:complexType>
  <xs:complexType name="Route">
    <xs:sequence>
      <xs:element name="timeout" type="xs:duration" nillable="true" minOccurs="0">
        <xs:annotation>
          <xs:documentation>A duration such as PT30S, or nil for no limit.</xs:documentation>
        </xs:annotation>
      </xs:element>
    </xs:sequence>
    <xs:attribute name="path" type="xs:token" use="required"/>
    <xs:attribute name="server" type="xs:token" use="required"/>
  </xs:complexType>
  <xs:complexType name="Logging">
    <xs:attribute name="level" use="required">
      <xs:simpleType>
        <xs:restriction base="xs:token">
          <xs:enumeration value="debug"/>
          <xs:enumeration value="info"/>
          <xs:enumeration value="error"/>
        </xs:restriction>
      </xs:simpleType>
    </xs:attribute>
    <xs:attribute name="console" type="xs:boolean"/>
  </xs:complexType>
</xs:schema>
`;
