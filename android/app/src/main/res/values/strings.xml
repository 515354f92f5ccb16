<resources>
    <string name="app_name">Tunefinch</string>
</resources>
