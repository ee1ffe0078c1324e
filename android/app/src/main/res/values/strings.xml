<resources>
    <string name="app_name">DailyRuleJournal</string>
</resources>
