<resources>
    <string name="app_name">Ridgebook</string>
</resources>
