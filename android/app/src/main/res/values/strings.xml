<resources>
    <string name="app_name">Tussock</string>
</resources>
