<resources>
    <string name="app_name">Kymo</string>
</resources>
