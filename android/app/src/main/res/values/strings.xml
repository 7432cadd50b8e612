<resources>
    <string name="app_name">Dittybox</string>
</resources>
