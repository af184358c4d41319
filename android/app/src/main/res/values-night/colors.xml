<resources>
    <color name="app_background">#121415</color>
    <color name="app_primary">#35C56F</color>
</resources>
