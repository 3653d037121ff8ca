<resources>
    <string name="app_name">XmlEditor</string>
</resources>
