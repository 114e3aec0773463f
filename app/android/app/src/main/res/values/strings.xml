<resources>
    <string name="app_name">Expiry Tracker</string>
</resources>
