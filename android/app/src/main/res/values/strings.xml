<resources>
    <string name="app_name">Chalkwhistle</string>
</resources>
