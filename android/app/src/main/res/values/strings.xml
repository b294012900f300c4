<resources>
    <string name="app_name">Putokaz</string>
</resources>
