<resources>
    <string name="app_name">ExpiryTracker</string>
</resources>
