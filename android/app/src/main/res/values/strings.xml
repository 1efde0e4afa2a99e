<resources>
    <string name="app_name">MS Journal</string>
    <string name="health_privacy">MS Journal reads your steps, sleep and resting heart rate to show them in your history. It writes nothing to Health Connect.\n\nThe values are kept encrypted on this phone, and leave it only in an export that you make. There is no account, no server, no advertising and no tracking.\n\nYou can stop the reading, or delete all data, in the settings of MS Journal.</string>
</resources>
