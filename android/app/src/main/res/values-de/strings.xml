<resources>
    <string name="app_name">MS-Tagebuch</string>
    <string name="health_privacy">MS-Tagebuch liest Ihre Schritte, Ihren Schlaf und Ihren Ruhepuls, um sie in Ihrem Verlauf zu zeigen. Die App schreibt nichts in Health Connect.\n\nDie Werte liegen verschlüsselt auf diesem Telefon und verlassen es nur in einem Export, den Sie selbst erstellen. Es gibt kein Konto, keinen Server, keine Werbung und kein Tracking.\n\nIn den Einstellungen von MS-Tagebuch können Sie das Lesen beenden oder alle Daten löschen.</string>
</resources>
