<resources>
    <color name="app_background">#0B0B1A</color>
    <color name="app_link">#B3B1FF</color>
</resources>
