<resources>
    <string name="app_name">XML Editor</string>
</resources>
