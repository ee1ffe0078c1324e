<resources>
    <string name="app_name">Daily Rule Journal</string>
    <string name="launcher_name">Daily Rule</string>
</resources>
