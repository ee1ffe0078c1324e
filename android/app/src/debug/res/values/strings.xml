<resources>
    <string name="launcher_name">Daily Rule Dev</string>
</resources>
