<resources>
    <color name="app_background">#F3F0E7</color>
    <color name="app_primary">#0A7A3B</color>
</resources>
