<resources>
    <string name="app_name">Splitwax</string>
</resources>
