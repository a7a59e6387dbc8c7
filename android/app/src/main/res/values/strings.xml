<resources>
    <string name="app_name">Truetake</string>
</resources>
