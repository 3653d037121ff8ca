<resources>
    <color name="app_background">#12131A</color>
    <color name="app_primary">#B5C4FF</color>
</resources>
