<resources>
    <string name="app_name">MsJournal</string>
</resources>
