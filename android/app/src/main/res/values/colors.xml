<resources>
    <color name="app_accent">#C7FF70</color>
    <color name="app_background">#F3F3F7</color>
    <color name="app_link">#2B29B8</color>
</resources>
