<resources>
    <color name="app_background">#FAF8FF</color>
    <color name="app_primary">#1F4FD1</color>
    <color name="icon_background">#1F4FD1</color>
</resources>
